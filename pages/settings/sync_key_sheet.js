import Button from '../../components/button.js';
import ButtonRow from '../../components/button_row.js';
import Label from '../../components/label.js';
import Sheet from '../../components/sheet.js';
import { useCopy } from '../../components/use_copy.js';
import { themed } from '../../contexts/palette_context.js';
import { formatSetupCode } from '../../core/sync/setup_code.js';
import { CORNER, GUTTER, MONO } from '../../palette.js';

export default function SyncKeySheet({ address, syncKey, onClose }) {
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
            <Label type="detail" tone="muted">
                The set-up code holds this key and the server’s address. On your other device, turn on Cloud sync and
                paste it.
            </Label>
            <Button
                title="Copy set-up code"
                icon="content-copy"
                onPress={() => copy(formatSetupCode(address, syncKey))}
            />
            <ButtonRow>
                <Button title="Copy key" look="quiet" onPress={() => copy(syncKey)} />
                <Button title="Done" look="quiet" onPress={onClose} />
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
