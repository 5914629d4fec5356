import { createContext, use } from 'react';

export const OverlayContext = createContext(null);

/**
 * `present(Sheet, props)` shows a sheet or dialog, and resolves to what that passes to its `onClose`.
 * `dismissAll()` closes them all.
 * `notify(message, { action }?)` shows a short notice and reads it to screen readers. `action`, a `{ title, run }`, adds
 * a button to it. `dismissNotice()` hides it.
 * `attempt(task, failure?)` runs a task, and turns its failure into such a notice.
 */
export const useOverlays = () => use(OverlayContext);
