import { View } from 'react-native';
import Button from '../../components/button.js';
import IconButton from '../../components/icon_button.js';
import { themed } from '../../contexts/palette_context.js';
import { GUTTER } from '../../palette.js';
import HoldMenu from './hold_menu.js';

export const NEW_NOTE_BUTTON_SIZE = 64;

/** A tap creates a note of the tile's kind, and a long press offers every kind. `creation` is from useNoteCreation. */
export default function NewNoteButton({ creation, isRound = false }) {
    const styles = useStyles();
    return (
        <View style={isRound && styles.corner}>
            <HoldMenu actions={creation.kindMenu}>
                {(trigger) =>
                    isRound ? (
                        <IconButton
                            {...trigger}
                            icon="plus"
                            label="New note"
                            tone="onButton"
                            style={styles.round}
                            onPress={creation.start}
                        />
                    ) : (
                        <Button {...trigger} title="New note" icon="plus" onPress={creation.start} />
                    )
                }
            </HoldMenu>
        </View>
    );
}

const useStyles = themed((palette) => ({
    corner: { position: 'absolute', end: GUTTER, bottom: GUTTER },
    round: {
        width: NEW_NOTE_BUTTON_SIZE,
        height: NEW_NOTE_BUTTON_SIZE,
        borderRadius: NEW_NOTE_BUTTON_SIZE / 2,
        backgroundColor: palette.button,
    },
}));
