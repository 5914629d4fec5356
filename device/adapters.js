import config from '../app.json';
import { systemClock } from '../core/clock.js';
import { biometrics } from './biometrics.js';
import { clipboard } from './clipboard.js';
import { crypto } from './crypto.js';
import { files } from './files.js';
import { focus } from './focus.js';
import { keyboard } from './keyboard.js';
import { readRegionSettings } from './locale.js';
import Menu from './menu.js';
import { network } from './network.js';
import { screenGuard } from './screen_guard.js';
import { secrets } from './secrets.js';
import { shareText } from './share.js';
import { speech } from './speech.js';
import { storage } from './storage.js';
import { system } from './system.js';
import { textViews } from './text_views.js';

export const adapters = {
    appVersion: config.expo.version,
    syncAddress: process.env.EXPO_PUBLIC_SYNC_URL ?? '',
    clock: systemClock,
    fetch: (url, options) => fetch(url, options),
    ...readRegionSettings(),
    biometrics,
    clipboard,
    crypto,
    files,
    focus,
    keyboard,
    Menu,
    network,
    screenGuard,
    secrets,
    shareText,
    speech,
    storage,
    system,
    textViews,
};
