import { useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Banner from '../../components/banner.js';
import Layer from '../../components/layer.js';
import LockCover from '../../components/lock_cover.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useKeyboardVisibility, useObserved, useServices } from '../../contexts/services_context.js';
import { isLongText } from '../../core/editor/window_bounds.js';
import { KIND_VIEWS } from '../kind_views.js';
import CounterLine from './counter_line.js';
import FindView from './find/find_view.js';
import KeyRow, { MIN_WIDTH_WITH_TOOLS } from './key_row.js';
import MergeNotice from './merge_notice.js';
import MoreMenu from './more_menu.js';
import SelectionBar from './selection_bar.js';
import { TextViewContext } from './text_view_context.js';
import Toolbar from './toolbar.js';
import TopBar from './top_bar.js';
import { useNoteLifetime } from './use_note_lifetime.js';
import { useToolbarActions } from './use_toolbar_actions.js';

/** Nothing here follows the text. Each part observes only what it shows. */
export default function EditorPage({ route }) {
    const { sessions } = useServices();
    const actions = useNoteActions();
    const [note] = useState(() => sessions.get(route.params.id));
    const [isFinding, setFinding] = useState(false);
    const [isTyping, setTyping] = useState(false);
    const [selectionMark, setSelectionMark] = useState(null);
    const textViewRef = useRef(null);
    const textViewContext = useMemo(() => ({ textViewRef, setTyping }), []);
    const view = KIND_VIEWS[useObserved(note, ({ flags }) => flags.kind)];
    const showsText = useObserved(note, view.showsText);
    const readOnly = useObserved(note, ({ flags }) => flags.readOnly ?? false);
    const isLong = useObserved(note, ({ text }) => isLongText(text));
    const isKeyboardVisible = useKeyboardVisibility();
    const { width } = useWindowDimensions();
    const shared = { note, actions, readOnly };
    const toolbarActions = useToolbarActions({ ...shared, isFinding });
    const { Bar, Body, fieldProps } = view;
    const showsKeyRow = isTyping && !readOnly && !isFinding;
    const keyRowAction = showsKeyRow && isKeyboardVisible && width >= MIN_WIDTH_WITH_TOOLS && toolbarActions.tools;
    const toolbarItems = Object.values(toolbarActions);
    useNoteLifetime(note);

    // Only a focused field has selection handles, so a match that Find leaves selected takes the focus, once
    // Find's own field has gone.
    const wasFinding = useRef(false);
    useEffect(() => {
        const hasMatch = wasFinding.current && !isFinding && note.selection.start < note.selection.end;
        if (hasMatch) requestAnimationFrame(() => textViewRef.current?.focus());
        wasFinding.current = isFinding;
    }, [isFinding, note]);

    function openFind() {
        note.commitInput();
        setFinding(true);
    }

    return (
        <LockCover note={note}>
            <TopBar {...shared}>
                <MoreMenu
                    {...shared}
                    view={view}
                    showsText={showsText}
                    isFinding={isFinding}
                    toolbarItems={isKeyboardVisible ? toolbarItems.filter((item) => item !== keyRowAction) : []}
                    isLong={isLong}
                    onFind={openFind}
                    onSelectLines={() => setSelectionMark(note.selection)}
                />
            </TopBar>
            {!isFinding && <CounterLine {...shared} view={view} showsText={showsText} />}
            {Bar && !isFinding && <Bar {...shared} />}
            {readOnly && (
                <Banner
                    icon="pencil-off-outline"
                    message="Read-only — tap to allow editing"
                    onPress={() => actions.setFlags(note.id, { readOnly: false })}
                />
            )}
            <MergeNotice note={note} />
            <View style={styles.body}>
                <Layer isCovered={isFinding} style={[styles.body, isFinding && styles.covered]}>
                    <TextViewContext value={textViewContext}>
                        <Body {...shared} fieldProps={fieldProps} />
                    </TextViewContext>
                </Layer>
                {isFinding && (
                    <View style={StyleSheet.absoluteFill}>
                        <FindView {...shared} onClose={() => setFinding(false)} />
                    </View>
                )}
            </View>
            {isLong && showsText && !isFinding && (
                <SelectionBar note={note} readOnly={readOnly} mark={selectionMark} onMarkChange={setSelectionMark} />
            )}
            {showsKeyRow && <KeyRow note={note} toolsAction={keyRowAction} />}
            {!isKeyboardVisible && <Toolbar items={toolbarItems} />}
        </LockCover>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
    covered: { opacity: 0, pointerEvents: 'none' },
});
