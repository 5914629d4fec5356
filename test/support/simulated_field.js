import { FieldController, SETTLE_DELAY_MS } from '../../core/editor/field_controller.js';
import { OpenNote } from '../../core/editor/open_note.js';
import { applyChange, caretAt, isSameRange } from '../../core/text/change.js';
import { FakeClock } from './fake_clock.js';

/** Returns `{ note, clock }` for an OpenNote that saves nothing. */
export function createUnsavedNote(text, { flags, viewState = {} } = {}) {
    const clock = new FakeClock();
    const persistence = {
        note: { id: 'note' },
        flags: { kind: 'draft', ...flags },
        viewState: { ...viewState },
        setViewState: (changes) => Object.assign(persistence.viewState, changes),
        recordEdit() {},
    };
    let applyRemoteText;
    const note = new OpenNote(text, { clock, locale: 'en' }, (host) => {
        ({ applyRemoteText } = host);
        return persistence;
    });
    return { note, clock, applyRemoteText };
}

/**
 * The focused native field of a note, modelled on React Native's TextInput. Its events and the app's writes wait in
 * queues until the test delivers them, and a write is dropped if a keystroke has overtaken it.
 */
export class SimulatedField {
    events = [];
    writes = [];
    /** How many writes have changed the field's text. Each would end a composition. */
    rewriteCount = 0;
    #platform;
    #window;
    #eventCount = 0;
    #deliveredEventCount = 0;
    #sent;

    constructor(platform, text, { caret, flags }) {
        Object.assign(this, createUnsavedNote(text, { flags, viewState: { caret } }));
        this.controller = new FieldController(this.note, { clock: this.clock, columnCount: 37 });
        this.controller.connect();
        this.#platform = platform;
        this.#window = this.controller.windows.active;
        this.#sent = { ...this.#window };
        this.text = this.#window.writtenText;
        this.selection = this.#window.writtenSelection;
        this.controller.subscribe(() => this.#queueWrite());
        this.controller.handleFocus(this.#window);
    }

    /** Replaces the selection, `before` units before it and `after` units after it with `insert`. */
    edit(insert, { before = 0, after = 0 } = {}) {
        const from = Math.max(0, this.selection.start - before);
        const text = applyChange(this.text, { from, to: this.selection.end + after, insert });
        const selection = caretAt(from + insert.length);
        if (text !== this.text) this.events.push({ type: 'change', text, selection, eventCount: ++this.#eventCount });
        this.text = text;
        this.select(selection);
    }

    select(selection) {
        if (isSameRange(selection, this.selection)) return;
        this.selection = selection;
        this.events.push({ type: 'selection', selection, text: this.#platform === 'ios' ? this.text : undefined });
    }

    deliverEvent(index = 0) {
        const [{ type, ...event }] = this.events.splice(index, 1);
        if (type === 'selection') return this.controller.handleSelectionChange(this.#window, event);
        this.#deliveredEventCount = Math.max(this.#deliveredEventCount, event.eventCount);
        this.controller.handleChange(this.#window, event);
    }

    deliverWrite() {
        const { text, selection, eventCount } = this.writes.shift();
        if (eventCount < this.#eventCount) return;
        const isAndroid = this.#platform === 'android';
        if (text !== undefined && text !== this.text) {
            this.text = text;
            this.rewriteCount++;
            if (isAndroid) this.select(caretAt(text.length));
        }
        if (selection && isAndroid) this.select(selection);
        else if (selection) this.selection = selection;
    }

    deliverAll() {
        while (this.events.length + this.writes.length > 0) {
            if (this.writes.length > 0) this.deliverWrite();
            else this.deliverEvent();
        }
    }

    async settle() {
        do {
            this.deliverAll();
            await this.clock.advance(SETTLE_DELAY_MS, () => {});
        } while (this.writes.length > 0);
    }

    #queueWrite() {
        const { writtenText, writtenSelection, isControlled } = this.#window;
        const selection = writtenSelection === this.#sent.writtenSelection ? undefined : writtenSelection;
        const isChanged = selection || writtenText !== this.#sent.writtenText;
        const text = isControlled ? writtenText : undefined;
        if (isChanged) this.writes.push({ text, selection, eventCount: this.#deliveredEventCount });
        this.#sent = { writtenText, writtenSelection };
    }
}
