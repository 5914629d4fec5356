import { useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';
import Button from '../../../components/button.js';
import IconButton from '../../../components/icon_button.js';
import Input, { EXACT_TYPING } from '../../../components/input.js';
import Label from '../../../components/label.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useObserved } from '../../../contexts/services_context.js';
import { useBackButton } from '../../../contexts/use_back_button.js';
import { caretAt } from '../../../core/text/change.js';
import { findMatches, firstFrom, replaceMatches } from '../../../core/text/find.js';
import { cleanText } from '../../../core/text/paste.js';
import { formatNumber, plural } from '../../../core/text/plural.js';
import { CORNER, GUTTER, MONO, ROW } from '../../../palette.js';
import FoundLines from './found_lines.js';

export default function FindView({ note, readOnly, onClose }) {
    const styles = useStyles();
    const { attempt, notify } = useOverlays();
    const text = useObserved(note, () => note.text);
    const [typed, setTyped] = useState('');
    const [replacement, setReplacement] = useState('');
    // The current match is the first from this offset, so it stays in place when the text changes.
    const [offset, setOffset] = useState(0);
    const query = useMemo(() => cleanText(typed), [typed]);
    const matches = useMemo(() => findMatches(text, query), [text, query]);
    const isFound = matches.length > 0;
    const index = isFound ? firstFrom(matches, offset) % matches.length : -1;

    useBackButton(onClose);
    // No selection shows here, so none may narrow what a tool acts on.
    useEffect(() => note.select(caretAt(note.selection.end)), [note]);

    const step = (direction) => isFound && setOffset(matches.at((index + direction) % matches.length));

    function replace() {
        const [from, insert] = [matches[index], cleanText(replacement)];
        note.edit({ from, to: from + query.length, insert });
        setOffset(from + insert.length);
    }

    function replaceAll() {
        note.replaceText(replaceMatches(text, query, cleanText(replacement)), 'replace-all');
        notify(`Replaced ${plural(matches.length, 'match', 'matches')}`);
    }

    return (
        <View style={styles.view}>
            <View style={[styles.box, styles.bar]}>
                <Input
                    {...EXACT_TYPING}
                    autoFocus
                    aria-label="Find text"
                    placeholder="Find"
                    enterKeyHint="search"
                    blurOnSubmit={false}
                    value={typed}
                    style={styles.input}
                    onChangeText={setTyped}
                    onSubmitEditing={() => step(1)}
                />
                <IconButton icon="chevron-up" label="Previous match" disabled={!isFound} onPress={() => step(-1)} />
                <IconButton icon="chevron-down" label="Next match" disabled={!isFound} onPress={() => step(1)} />
                <IconButton icon="close" label="Close find" onPress={onClose} />
            </View>
            {!readOnly && (
                <View style={[styles.bar, styles.replacing]}>
                    <View style={[styles.box, styles.replacement]}>
                        <Input
                            {...EXACT_TYPING}
                            aria-label="Replace with"
                            placeholder="Replace with"
                            value={replacement}
                            style={styles.input}
                            onChangeText={setReplacement}
                        />
                    </View>
                    <View style={styles.buttons}>
                        <Button
                            title="Replace"
                            look="quiet"
                            disabled={!isFound}
                            style={styles.button}
                            onPress={() => attempt(replace)}
                        />
                        <Button
                            title="Replace all"
                            look="quiet"
                            disabled={!isFound}
                            style={styles.button}
                            onPress={() => attempt(replaceAll)}
                        />
                    </View>
                </View>
            )}
            {query !== '' && (
                <Label role="status" aria-live="polite" type="detail" tone="accent" style={styles.bar}>
                    {isFound ? `${formatNumber(index + 1)} of ${formatNumber(matches.length)}` : 'No matches'}
                </Label>
            )}
            <FoundLines text={text} matches={matches} length={query.length} current={matches[index]} />
        </View>
    );
}

const useStyles = themed((palette) => ({
    view: { flex: 1 },
    bar: { marginHorizontal: GUTTER, marginBottom: 8 },
    box: { ...ROW, borderRadius: CORNER.control, backgroundColor: palette.card },
    input: { flex: 1, width: 0, paddingHorizontal: 12, fontFamily: MONO },
    replacing: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    replacement: { flexGrow: 100, flexBasis: 144 },
    buttons: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 8 },
    button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
}));
