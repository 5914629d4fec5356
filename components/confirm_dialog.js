import Button from './button.js';
import ButtonRow from './button_row.js';
import Label from './label.js';
import Sheet from './sheet.js';

/** Closes with true if the writer chooses the `verb`. */
export default function ConfirmDialog({ title, message, verb, look = 'danger', onClose }) {
    return (
        <Sheet centred title={title} onDismiss={onClose}>
            <Label>{message}</Label>
            <ButtonRow>
                <Button title="Cancel" look="quiet" onPress={onClose} />
                <Button title={verb} look={look} onPress={() => onClose(true)} />
            </ButtonRow>
        </Sheet>
    );
}
