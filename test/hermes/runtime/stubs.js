import { waitFor } from './event_loop.js';

export const doNothing = () => {};

export const defineConstants = (constants) => ({ ...constants, getConstants: () => constants });

export const wrapInPromise =
    (method) =>
    (...values) =>
        waitFor(1).then(() => method(...values));

export class EventEmitter {
    subscriptions = new Set();

    addListener(name, listener) {
        const subscription = { name, listener, remove: () => this.subscriptions.delete(subscription) };
        this.subscriptions.add(subscription);
        return subscription;
    }

    emit(eventName, payload) {
        this.subscriptions.forEach(({ name, listener }) => name === eventName && listener(payload));
    }
}

/** Has every member: a capitalised one is a class, and any other is `defaultMethod`. */
export function createStub(members = {}, defaultMethod = () => Promise.resolve()) {
    return new Proxy(members, {
        get(target, name) {
            if (name in target || typeof name === 'symbol' || /^(then$|toJSON$|_|\$)/.test(name)) return target[name];
            return (target[name] = /^[A-Z]/.test(name) ? createStubClass() : defaultMethod);
        },
    });
}

function createStubClass() {
    class Stub {}
    Object.setPrototypeOf(Stub.prototype, createStub(new EventEmitter()));
    return Stub;
}

/** Has a stub for every module name. A module listed as null is absent, and a frozen one gains no members. */
export function createRegistry(modules) {
    function createModule(members = {}) {
        if (members === null || Object.isFrozen(members)) return members;
        return createStub(Object.assign(new EventEmitter(), defineConstants({}), members));
    }
    return new Proxy({}, { get: (cache, name) => (cache[name] ??= createModule(modules[name])) });
}
