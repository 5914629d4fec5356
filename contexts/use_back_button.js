import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from './services_context.js';

/** While its page is on top, Android's back button calls `onBack` in place of leaving the page. */
export function useBackButton(onBack) {
    const { focus } = useServices();
    const isFocused = useIsFocused();
    const goBack = useEffectEvent(onBack);
    useEffect(() => (isFocused ? focus.onBack(() => goBack()) : undefined), [focus, isFocused]);
}
