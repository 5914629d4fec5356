import * as v from 'valibot';
import { Observable } from '../observable.js';

/** A small record in the store. Each of `fields` is `[schema, default]`, and a damaged field takes its default. */
export class StoredValue extends Observable {
    #store;
    #name;

    constructor(store, name, fields) {
        super();
        this.#store = store;
        this.#name = name;
        const stored = store.value(name);
        const read = ([field, [schema, initial]]) => [field, v.is(schema, stored?.[field]) ? stored[field] : initial];
        this.value = Object.fromEntries(Object.entries(fields).map(read));
    }

    set(changes) {
        this.value = { ...this.value, ...changes };
        this.#store.putValue(this.#name, this.value);
        this.emit();
    }
}
