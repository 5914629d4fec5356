import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has screen readers speak `message` whenever it changes. iOS has no live regions, and Text drops `aria-live`. */
export function useAnnouncement(message) {
    useEffect(() => {
        if (message) AccessibilityInfo.announceForAccessibility(message);
    }, [message]);
}
