import { defineConfig } from '@playwright/test';
import { launchOptions } from './dev/chromium.js';

export default defineConfig({
    testDir: 'test/browser',
    fullyParallel: true,
    workers: 2,
    timeout: 90_000,
    expect: { timeout: 10_000 },
    reporter: 'list',
    use: {
        launchOptions,
        actionTimeout: 15_000,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        permissions: ['clipboard-read', 'clipboard-write'],
        contextOptions: { reducedMotion: 'reduce' },
    },
});
