import { AccessibilityInfo, BackHandler, Keyboard, TextInput } from 'react-native';

/** Focus and the back button. */
export const focus = {
    /** Puts the keyboard away, and returns the function that brings it back to the same field. */
    setAside() {
        const field = TextInput.State.currentlyFocusedInput();
        Keyboard.dismiss();
        return () => field?.isConnected && field.focus();
    },
    enter: (view) => AccessibilityInfo.sendAccessibilityEvent(view, 'focus'),
    onBack(handle) {
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handle();
            return true;
        });
        return () => subscription.remove();
    },
};
