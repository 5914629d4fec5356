import NetInfo from '@react-native-community/netinfo';

// NetInfo's own probe asks an outside host. This drops listeners, so it must come before any.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
    /** Calls `onChange` when a link comes, goes or is swapped for another. */
    watch(onChange) {
        let last = null;
        return NetInfo.addEventListener(({ isConnected, type }) => {
            const link = isConnected && type;
            if (last !== null && link !== last) onChange();
            last = link;
        });
    },
};
