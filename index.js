import { registerRootComponent } from 'expo';
import App from './App.js';
import config from './app.json';
import { systemClock } from './core/clock.js';
import { biometrics } from './device/biometrics.js';
import { clipboard } from './device/clipboard.js';
import { crypto } from './device/crypto.js';
import { files } from './device/files.js';
import { focus } from './device/focus.js';
import { locale, weekStart } from './device/locale.js';
import Menu from './device/menu.js';
import { network } from './device/network.js';
import { screenGuard } from './device/screen_guard.js';
import { secrets } from './device/secrets.js';
import { shareText } from './device/share.js';
import { speech } from './device/speech.js';
import { storage } from './device/storage.js';
import { system } from './device/system.js';

const device = {
    appVersion: config.expo.version,
    syncAddress: process.env.EXPO_PUBLIC_SYNC_URL ?? '',
    clock: systemClock,
    fetch: (url, options) => fetch(url, options),
    biometrics,
    clipboard,
    crypto,
    files,
    focus,
    locale,
    Menu,
    network,
    screenGuard,
    secrets,
    shareText,
    speech,
    storage,
    system,
    weekStart,
};

registerRootComponent(() => <App device={device} />);
