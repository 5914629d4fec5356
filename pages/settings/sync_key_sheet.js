import Button from '../../components/button.js';
import ButtonRow from '../../components/button_row.js';
import Label from '../../components/label.js';
import Sheet from '../../components/sheet.js';
import { useCopy } from '../../components/use_copy.js';
import { themed } from '../../contexts/palette_context.js';
import { CORNER, GUTTER, MONO } from '../../palette.js';

export default function SyncKeySheet({ syncKey, onClose }) {
    const styles = useStyles();
    const copy = useCopy();
    return (
        <Sheet title="Your sync key" onDismiss={onClose}>
            <Label>
                This key is the only way to reach these notes from another device. Nobody can recover it for you, and
                anyone who has it can read your unlocked notes. Keep it somewhere safe.
            </Label>
            <Label testID="sync-key" style={styles.key}>
                {syncKey}
            </Label>
            <ButtonRow>
                <Button title="Copy" look="quiet" onPress={() => copy(syncKey)} />
                <Button title="Done" onPress={onClose} />
            </ButtonRow>
        </Sheet>
    );
}

const useStyles = themed((palette) => ({
    key: {
        padding: GUTTER,
        borderRadius: CORNER.control,
        overflow: 'hidden',
        backgroundColor: palette.page,
        fontFamily: MONO,
        fontSize: 20,
        lineHeight: 32,
        textAlign: 'center',
    },
}));
