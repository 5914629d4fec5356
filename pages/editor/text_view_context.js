import { createContext } from 'react';

/**
 * Links the page's frame to the text view, wherever a kind's Body mounts it. The view sets `textViewRef` to
 * `{ focus() }`, and calls `setTyping(boolean)` when its field gains or loses focus.
 */
export const TextViewContext = createContext(null);
