import { registerRootComponent } from 'expo';
import createApp from '../App.js';
import config from '../app.json';
import { systemClock } from '../core/clock.js';
import { withDemoNotes } from './demo.js';
import './preview.css';
import { clipboard, crypto, files, network, screenGuard, shareText, system } from './stand_ins/browser.js';
import { focus } from './stand_ins/focus.js';
import './stand_ins/growing_fields.js';
import { createKeyboard } from './stand_ins/keyboard.js';
import './stand_ins/keyboard_access.js';
import { readRegionSettings } from './stand_ins/locale.js';
import Menu from './stand_ins/menu.js';
import { createBiometrics, secrets } from './stand_ins/secrets.js';
import { createSpeech } from './stand_ins/speech.js';
import { storage } from './stand_ins/storage.js';
import { textViews } from './stand_ins/text_views.js';
import './stand_ins/text_direction.js';

// React Navigation would title the browser tab with the route's name.
Object.defineProperty(document, 'title', { value: document.title, writable: true });

const switches = new URLSearchParams(location.search);

const device = {
    appVersion: config.expo.version,
    syncAddress: process.env.EXPO_PUBLIC_SYNC_URL ?? '',
    clock: systemClock,
    fetch: (url, options) => fetch(url, options),
    ...readRegionSettings(),
    biometrics: createBiometrics(switches.get('biometrics')),
    speech: createSpeech(switches.get('microphone')),
    keyboard: createKeyboard(switches.has('keyboard')),
    clipboard,
    crypto,
    files,
    focus,
    Menu,
    network,
    screenGuard,
    secrets,
    shareText,
    storage,
    system,
    textViews,
};

registerRootComponent(createApp(switches.has('demo') ? withDemoNotes(device) : device));
