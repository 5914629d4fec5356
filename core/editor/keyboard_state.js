import { Observable } from '../observable.js';

/** Whether an on-screen keyboard is showing. A device adapter keeps it up to date. */
export class KeyboardState extends Observable {
    isVisible = false;

    setVisible(isVisible) {
        if (isVisible === this.isVisible) return;
        this.isVisible = isVisible;
        this.emit();
    }
}
