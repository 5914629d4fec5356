import { useState } from 'react';
import { useServices } from '../../../contexts/services_context.js';

const EMPTY_FORM = { query: '', replacement: '', matchCase: false, wholeWord: false };

/** Holds the last form in memory, until the note that it was typed in is locked or deleted, or closes while locked. */
class FormMemory {
    form = EMPTY_FORM;
    #noteId = null;
    #unsubscribeNote = null;

    constructor(notebook) {
        notebook.subscribe(({ summary, previous }) => {
            const hidesText = summary.isDeleted || (summary.isLocked && !previous?.isLocked);
            if (hidesText && summary.id === this.#noteId) this.form = EMPTY_FORM;
        });
    }

    saveForm(note, form) {
        if (note.closed) return;
        this.form = form;
        this.#noteId = note.id;
        this.#unsubscribeNote?.();
        this.#unsubscribeNote = note.subscribe(() => {
            if (!note.closed) return;
            if (note.isLocked) this.form = EMPTY_FORM;
            this.#unsubscribeNote();
            this.#unsubscribeNote = null;
        });
    }
}

const memoriesByNotebook = new WeakMap();

function getFormMemory(notebook) {
    if (!memoriesByNotebook.has(notebook)) memoriesByNotebook.set(notebook, new FormMemory(notebook));
    return memoriesByNotebook.get(notebook);
}

/** Returns `[form, updateForm(changes)]` for Find's fields and options, which start as they were last left. */
export function useFindForm(note) {
    const { notebook } = useServices();
    const [form, setForm] = useState(() => getFormMemory(notebook).form);

    function updateForm(changes) {
        const nextForm = { ...form, ...changes };
        getFormMemory(notebook).saveForm(note, nextForm);
        setForm(nextForm);
    }

    return [form, updateForm];
}
