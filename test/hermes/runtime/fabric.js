// The view tree. There is no layout engine: a list cell measures as one row, and any other view as the whole screen.
import { addTimer } from './event_loop.js';
import { createStub } from './stubs.js';

export const SCREEN_FRAME = { x: 0, y: 0, width: 390, height: 844 };
const CELL_FRAME = { ...SCREEN_FRAME, height: 80 };

let rootNodes = [];
let handleEvent = null;

export const getRootNodes = () => rootNodes;

export const flattenNodes = (nodes) => nodes.flatMap((node) => [node, ...flattenNodes(node.children)]);

export function dispatchEvent({ view }, type, payload) {
    handleEvent(view.handle, type, { target: view.tag, ...payload });
}

/** `view` is shared by every revision of a node. A real node has no keys, which matters when a worklet captures one. */
function createNode(view, previousProps, changedProps, children) {
    if (typeof changedProps?.text === 'string') view.text = changedProps.text;
    return new Proxy({ view, props: { ...previousProps, ...changedProps }, children }, { ownKeys: () => [] });
}

const cloneNode = (node, children, props) => createNode(node.view, node.props, props, children);

const getFrame = ({ props }) =>
    props?.position === 'absolute' && props.bottom === undefined ? CELL_FRAME : SCREEN_FRAME;
const getBox = (node) => Object.values(getFrame(node));

function dispatchLayouts() {
    for (const node of flattenNodes(rootNodes)) {
        if (!node.props.onLayout || node.view.isLaidOut) continue;
        node.view.isLaidOut = true;
        dispatchEvent(node, 'topLayout', { layout: getFrame(node) });
    }
}

export const nodeQueries = {
    measure: (node, onSuccess) => onSuccess(...getBox(node), 0, 0),
    measureInWindow: (node, onSuccess) => onSuccess(...getBox(node)),
    measureLayout: (node, _relativeNode, _onFailure, onSuccess) => onSuccess(...getBox(node)),
    getBoundingClientRect: getBox,
    isConnected: (node) => flattenNodes(rootNodes).some(({ view }) => view === node.view),
    getParentNode: () => null,
    getChildNodes: () => [],
};

export const uiManager = createStub({
    ...nodeQueries,
    createNode: (tag, type, _rootTag, props, handle) => createNode({ tag, type, handle }, {}, props, []),
    cloneNodeWithNewProps: (node, props) => cloneNode(node, [...node.children], props),
    cloneNodeWithNewChildren: (node) => cloneNode(node, []),
    cloneNodeWithNewChildrenAndProps: (node, props) => cloneNode(node, [], props),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (nodes, child) => nodes.push(child),
    completeRoot(_rootTag, nodes) {
        rootNodes = nodes;
        addTimer(dispatchLayouts);
    },
    dispatchCommand({ view }, command, [, text]) {
        if (command === 'setTextAndSelection' && text !== null) view.text = text;
    },
    registerEventHandler: (handler) => (handleEvent = handler),
});
