import { FlashList } from '@shopify/flash-list';

// Left on, it would put new top rows off the screen.
const FOLLOW_THE_TOP = { disabled: true };

export default function List(props) {
    return (
        <FlashList
            testID="list"
            maintainVisibleContentPosition={FOLLOW_THE_TOP}
            keyboardShouldPersistTaps="handled"
            {...props}
        />
    );
}
