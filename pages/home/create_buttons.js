import { View } from 'react-native';
import DictationSheet from '../../components/dictation_sheet.js';
import IconButton from '../../components/icon_button.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { themed } from '../../contexts/palette_context.js';
import { useServices } from '../../contexts/services_context.js';
import { GUTTER, TARGET } from '../../palette.js';

const SIZE = 64;

/** The round buttons. An empty state has a New note button of its own. */
export default function CreateButtons({ flags, actions, showNew }) {
    const styles = useStyles();
    const { sessions } = useServices();
    const { present } = useOverlays();

    const onWords = (words) =>
        actions.edit(() => {
            const note = sessions.start(flags);
            note.dictate(words);
            return note;
        });

    return (
        <View style={styles.corner}>
            <IconButton
                icon="microphone-outline"
                label="Dictate"
                style={styles.dictate}
                onPress={() => present(DictationSheet, { onWords })}
            />
            {showNew && (
                <IconButton
                    icon="plus"
                    label="New note"
                    tone="onButton"
                    style={styles.create}
                    onPress={() => actions.start(flags)}
                />
            )}
        </View>
    );
}

const useStyles = themed((palette) => ({
    corner: {
        position: 'absolute',
        end: GUTTER,
        bottom: GUTTER,
        width: SIZE,
        alignItems: 'center',
        gap: 12,
        pointerEvents: 'box-none',
    },
    dictate: { borderRadius: TARGET / 2, borderWidth: 1, borderColor: palette.outline, backgroundColor: palette.quiet },
    create: { width: SIZE, height: SIZE, borderRadius: SIZE / 2, backgroundColor: palette.button },
}));
