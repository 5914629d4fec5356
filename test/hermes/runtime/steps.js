// The steps of a scenario. They see what a screen reader would, so a screen that another one covers doesn't count.
// A view is named by its text, accessibility label or test ID. A name that ends with * is a prefix.
import { FRAME_MS, getTime, waitFor } from './event_loop.js';
import { dispatchEvent, flattenNodes, getRootNodes } from './fabric.js';
import { deviceState, expoModules } from './native_modules.js';
import { queuedResponses, requestBodies } from './network.js';

const MAX_QUOTED_LENGTH = 200;

const quoteText = (text) => JSON.stringify(text?.slice(0, MAX_QUOTED_LENGTH));
const isHidden = ({ props }) =>
    props.display === 'none' ||
    props.accessibilityElementsHidden ||
    props.importantForAccessibility === 'no-hide-descendants';
const listVisible = (nodes) => nodes.flatMap((node) => (isHidden(node) ? [] : [node, ...listVisible(node.children)]));
const isTextInput = ({ view }) => view.type.includes('TextInput');

function listNames({ view, props, children }) {
    const textNodes = view.type === 'RCTText' ? flattenNodes(children) : [];
    return [textNodes.map((node) => node.props.text ?? '').join(''), props.accessibilityLabel, props.testID].filter(
        Boolean,
    );
}

function hasName(node, pattern) {
    return listNames(node).some((name) =>
        pattern.endsWith('*') ? name.startsWith(pattern.slice(0, -1)) : name === pattern,
    );
}

function findNode(name, isMatch = (node) => hasName(node, name)) {
    const nodes = listVisible(getRootNodes());
    const match = nodes.findLast(isMatch);
    if (match) return match;
    throw new Error(`"${name}" is not among ${[...new Set(nodes.flatMap(listNames))].map(quoteText).join(', ')}`);
}

const findTextInput = (name) => findNode(name, (node) => isTextInput(node) && hasName(node, name));

function assertEqual(actual, expected) {
    if (actual !== expected)
        throw new Error(`Expected ${quoteText(String(expected))}, but got ${quoteText(String(actual))}`);
}

const isStored = (text) =>
    Object.values(deviceState.databases)
        .flatMap(Object.values)
        .some((value) => value.includes(text));
const isSent = (text) => requestBodies.some((body) => body.includes(text));

function changeText(name, text) {
    const node = findTextInput(name);
    const selection = { start: text.length, end: text.length };
    Object.assign(node.view, { text, eventCount: (node.view.eventCount ?? 0) + 1 });
    dispatchEvent(node, 'topFocus');
    dispatchEvent(node, 'topChange', { text, selection, eventCount: node.view.eventCount });
    dispatchEvent(node, 'topSelectionChange', { selection });
}

export const STEPS = {
    async press(name) {
        const node = findNode(name);
        const touch = { identifier: 0, target: node.view.tag, pageX: 1, pageY: 1, timestamp: getTime() };
        dispatchEvent(node, 'topTouchStart', { ...touch, touches: [touch], changedTouches: [touch] });
        await waitFor(FRAME_MS);
        dispatchEvent(node, 'topTouchEnd', { ...touch, touches: [], changedTouches: [touch] });
    },
    fill: changeText,
    append: (name, text) => changeText(name, (findTextInput(name).view.text ?? '') + text),
    submit(name) {
        const node = findTextInput(name);
        dispatchEvent(node, 'topSubmitEditing', { text: node.view.text });
    },
    toggle(name) {
        const node = findNode(name);
        dispatchEvent(node, 'topChange', { value: !(node.props.value ?? node.props.on) });
    },
    chooseMenuItem(title) {
        const menu = findNode(title, ({ props }) => props.actions?.some((action) => action.title === title));
        dispatchEvent(menu, 'topPressAction', { event: title });
    },
    speak: (transcript) =>
        expoModules.ExpoSpeechRecognition.emit('result', { isFinal: false, results: [{ transcript }] }),
    setAppState: (state) => globalThis.__rctDeviceEventEmitter.emit('appStateDidChange', { app_state: state }),
    queueResponse: (route, body) => queuedResponses.set(route, body),
    wait: waitFor,

    expectVisible: findNode,
    expectAbsent: (name) => assertEqual(listVisible(getRootNodes()).filter((node) => hasName(node, name)).length, 0),
    expectValue: (name, text) => assertEqual(findTextInput(name).view.text, text),
    expectClipboard: (text) => assertEqual(deviceState.clipboard, text),
    expectClipboardToInclude(text) {
        if (!deviceState.clipboard.includes(text)) throw new Error(`The clipboard holds: ${deviceState.clipboard}`);
    },
    expectSent: (text) => assertEqual(isSent(text), true),
    expectNotSent: (text) => assertEqual(isSent(text), false),
    expectStored: (text) => assertEqual(isStored(text), true),
    expectNotStored: (text) => assertEqual(isStored(text), false),
};
