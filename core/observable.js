export class Observable {
    #listeners = new Set();

    subscribe = (listener) => {
        this.#listeners.add(listener);
        return () => this.#listeners.delete(listener);
    };

    emit(detail) {
        for (const listener of this.#listeners) listener(detail);
    }
}
