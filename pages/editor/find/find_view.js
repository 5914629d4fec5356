import { useEffect, useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import Announcement from '../../../components/announcement.js';
import Button from '../../../components/button.js';
import IconButton from '../../../components/icon_button.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { themed } from '../../../contexts/palette_context.js';
import { useObserved } from '../../../contexts/services_context.js';
import { useBackButton } from '../../../contexts/use_back_button.js';
import { caretAt } from '../../../core/text/change.js';
import { findMatches, firstFrom, replaceMatches } from '../../../core/text/find.js';
import { formatNumber, plural } from '../../../core/text/plural.js';
import { CORNER, GUTTER, ROW } from '../../../palette.js';
import { LINE_BREAK_SYMBOL, parseFieldValue, TAB_SYMBOL } from './field_symbols.js';
import FindField from './find_field.js';
import FoundLines from './found_lines.js';
import OptionButton from './option_button.js';
import { useFindForm } from './use_find_form.js';

const UNCHANGED_MESSAGE = 'Nothing to change: the replacement is the same text';

export default function FindView({ note, readOnly, onClose }) {
    const styles = useStyles();
    const { attempt, notify } = useOverlays();
    const text = useObserved(note, () => note.text);
    const [{ query, replacement, matchCase, wholeWord }, updateForm] = useFindForm(note);
    const [isReplaceOpen, setReplaceOpen] = useState(false);
    const [isReplacementFocused, setReplacementFocused] = useState(false);
    // The current match is the first from this offset, so it stays in place when the text changes.
    const [offset, setOffset] = useState(() => note.selection.start);
    const queryFieldRef = useRef(null);
    const replacementFieldRef = useRef(null);
    const matches = useMemo(
        () => findMatches(text, parseFieldValue(query), { matchCase, wholeWord }),
        [text, query, matchCase, wholeWord],
    );
    const matchCount = matches.starts.length;
    const isFound = matchCount > 0;
    const currentIndex = isFound ? firstFrom(matches.starts, offset) % matchCount : -1;
    const position = isFound ? `${formatNumber(currentIndex + 1)} of ${formatNumber(matchCount)}` : 'No matches';

    const stepMatch = (direction) => isFound && setOffset(matches.starts.at((currentIndex + direction) % matchCount));

    function closeAtMatch(index) {
        if (index !== -1) note.revealSelection({ start: matches.starts[index], end: matches.ends[index] });
        onClose();
    }

    function insertSymbol(symbol) {
        ((isReplacementFocused && replacementFieldRef.current) || queryFieldRef.current).insertText(symbol);
    }

    function replaceCurrent() {
        const [from, to, insert] = [
            matches.starts[currentIndex],
            matches.ends[currentIndex],
            parseFieldValue(replacement),
        ];
        if (text.slice(from, to) === insert) notify(UNCHANGED_MESSAGE);
        else note.edit({ from, to, insert });
        setOffset(from + insert.length);
    }

    function replaceAll() {
        const result = replaceMatches(text, matches, parseFieldValue(replacement));
        if (result.changedCount === 0) return notify(UNCHANGED_MESSAGE);
        note.replaceText(result.text, 'replace-all');
        notify(`Replaced ${plural(result.changedCount, 'match', 'matches')}`);
    }

    // The offsets in `matches` are stale between a change of the note and the next render.
    const runReplacement = (replace) => note.text === text && attempt(replace);

    useBackButton(() => closeAtMatch(currentIndex));
    // No selection shows here, so none may narrow what a tool acts on.
    useEffect(() => void note.select(caretAt(note.selection.start)), [note]);

    return (
        <View style={styles.view}>
            <View style={[styles.box, styles.bar]}>
                <FindField
                    ref={queryFieldRef}
                    autoFocus
                    aria-label="Find text"
                    placeholder="Find"
                    enterKeyHint="search"
                    value={query}
                    onChangeText={(value) => updateForm({ query: value })}
                    onFocus={() => setReplacementFocused(false)}
                    onSubmitEditing={() => stepMatch(1)}
                />
                <IconButton
                    icon="chevron-up"
                    label="Previous match"
                    disabled={!isFound}
                    onPress={() => stepMatch(-1)}
                />
                <IconButton icon="chevron-down" label="Next match" disabled={!isFound} onPress={() => stepMatch(1)} />
                <IconButton singleTap icon="close" label="Close find" onPress={() => closeAtMatch(currentIndex)} />
            </View>
            <View style={styles.options}>
                <OptionButton
                    icon="format-letter-case"
                    label="Match case"
                    caption="Case"
                    isOn={matchCase}
                    onPress={() => updateForm({ matchCase: !matchCase })}
                />
                <OptionButton
                    icon="format-letter-matches"
                    label="Whole word"
                    caption="Word"
                    isOn={wholeWord}
                    onPress={() => updateForm({ wholeWord: !wholeWord })}
                />
                <OptionButton
                    icon="keyboard-return"
                    label="Insert line break"
                    caption="Break"
                    onPress={() => insertSymbol(LINE_BREAK_SYMBOL)}
                />
                <OptionButton
                    icon="keyboard-tab"
                    label="Insert tab"
                    caption="Tab"
                    onPress={() => insertSymbol(TAB_SYMBOL)}
                />
                {!readOnly && (
                    <OptionButton
                        icon="find-replace"
                        label="Show replace"
                        caption="Replace"
                        isOn={isReplaceOpen}
                        onPress={() => setReplaceOpen(!isReplaceOpen)}
                    />
                )}
                <Announcement role="status" tone="accent" message={query && position} style={styles.position} />
            </View>
            {isReplaceOpen && !readOnly && (
                <View style={[styles.bar, styles.replacing]}>
                    <View style={[styles.box, styles.replacement]}>
                        <FindField
                            ref={replacementFieldRef}
                            autoFocus
                            aria-label="Replace with"
                            placeholder="With"
                            value={replacement}
                            onChangeText={(value) => updateForm({ replacement: value })}
                            onFocus={() => setReplacementFocused(true)}
                        />
                    </View>
                    <View style={styles.buttons}>
                        <Button
                            title="Replace"
                            look="quiet"
                            singleTap={false}
                            disabled={!isFound}
                            style={styles.button}
                            onPress={() => runReplacement(replaceCurrent)}
                        />
                        <Button
                            title="Replace all"
                            look="quiet"
                            disabled={!isFound}
                            style={styles.button}
                            onPress={() => runReplacement(replaceAll)}
                        />
                    </View>
                </View>
            )}
            <FoundLines
                text={text}
                matches={matches}
                currentIndex={currentIndex}
                initialOffset={offset}
                onPressMatch={closeAtMatch}
            />
        </View>
    );
}

const useStyles = themed((palette) => ({
    view: { flex: 1 },
    bar: { marginHorizontal: GUTTER },
    box: { ...ROW, borderRadius: CORNER.control, backgroundColor: palette.card },
    options: { ...ROW, flexWrap: 'wrap', marginVertical: 2, marginStart: GUTTER - 2, marginEnd: GUTTER },
    position: { flexGrow: 1, textAlign: 'right' },
    replacing: { flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginBottom: 8 },
    replacement: { flexGrow: 100, flexBasis: 96 },
    buttons: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, gap: 8 },
    button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
}));
