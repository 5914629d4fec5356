import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/button.js';
import ButtonRow from '../../components/button_row.js';
import Field from '../../components/field.js';
import Label from '../../components/label.js';
import LockCover from '../../components/lock_cover.js';
import Sheet from '../../components/sheet.js';
import Touchable from '../../components/touchable.js';
import { useObserved } from '../../contexts/services_context.js';
import { findLineOffset, listHeadings } from '../../core/editor/outline.js';
import { formatNumber } from '../../core/text/plural.js';
import { MONO, ROW, TARGET } from '../../palette.js';

const HEADING_PAGE_SIZE = 100;

/** Closes with the chosen offset of the note's text. */
export default function GoToSheet({ note, onClose }) {
    const text = useObserved(note, () => note.text);
    const headings = useMemo(() => listHeadings(text), [text]);
    const [shownCount, setShownCount] = useState(HEADING_PAGE_SIZE);
    const [lineInput, setLineInput] = useState('');
    const [error, setError] = useState(null);
    const lineRange = `1 to ${formatNumber(note.buffer.counts.lines)}`;

    function goToLine() {
        const offset = findLineOffset(text, Number(lineInput.replace(/[\s,]/g, '')));
        if (offset === null) setError(`Enter a number from ${lineRange}.`);
        else onClose(offset);
    }

    return (
        <Sheet title="Go to" onDismiss={onClose}>
            <ButtonRow>
                <Button title="Top" icon="arrow-collapse-up" look="quiet" onPress={() => onClose(0)} />
                <Button title="End" icon="arrow-collapse-down" look="quiet" onPress={() => onClose(text.length)} />
            </ButtonRow>
            <Field
                label="Line number"
                inputMode="numeric"
                enterKeyHint="go"
                placeholder={lineRange}
                value={lineInput}
                error={error}
                onChangeText={setLineInput}
                onSubmitEditing={goToLine}
            />
            <Button title="Go to line" onPress={goToLine} />
            <Label type="detail" tone="muted">
                {headings.length > 0 ? 'Headings' : 'Lines that start with # are listed here.'}
            </Label>
            <LockCover note={note}>
                {headings.slice(0, shownCount).map(({ title, lineNumber, offset }) => (
                    <Touchable key={offset} style={styles.heading} onPress={() => onClose(offset)}>
                        <Label numberOfLines={1} style={styles.title}>
                            {title}
                        </Label>
                        <Label type="detail" tone="muted">
                            Line {formatNumber(lineNumber)}
                        </Label>
                    </Touchable>
                ))}
            </LockCover>
            {headings.length > shownCount && (
                <Button title="Show more" look="quiet" onPress={() => setShownCount(shownCount + HEADING_PAGE_SIZE)} />
            )}
        </Sheet>
    );
}

const styles = StyleSheet.create({
    heading: { ...ROW, gap: 12, minHeight: TARGET },
    title: { flex: 1, fontFamily: MONO },
});
