import { useMemo, useState } from 'react';
import { View } from 'react-native';
import Announcement from '../../../components/announcement.js';
import Chip from '../../../components/chip.js';
import IconButton from '../../../components/icon_button.js';
import Sheet from '../../../components/sheet.js';
import SwitchRow from '../../../components/switch_row.js';
import { themed } from '../../../contexts/palette_context.js';
import { useObserved, useServices } from '../../../contexts/services_context.js';
import { getUserMessage } from '../../../core/errors.js';
import { caretAt } from '../../../core/text/change.js';
import { describeScope } from '../../../core/text/tools.js';
import { GUTTER, ROW } from '../../../palette.js';
import ToolGroup from './tool_group.js';

/** Returns `[title, tools]` pairs: the ungrouped line tools, the kind's own actions, then the other groups. */
function groupTools(kind, text) {
    const groups = new Map([
        ['', []],
        ['Items', kind.actions],
    ]);
    for (const tool of kind.lineTools(text)) {
        const { group = '' } = tool;
        groups.set(group, [...(groups.get(group) ?? []), tool]);
    }
    return [...groups].filter(([, tools]) => tools.length > 0);
}

/** Stays open while tools run on `note`, and says what each one did. */
export default function ToolsSheet({ note, onClose }) {
    const styles = useStyles();
    const { diagnostics } = useServices();
    const text = useObserved(note, () => note.text);
    const kind = useObserved(note, () => note.kind);
    const selection = useObserved(note, () => note.selection);
    const canUndo = useObserved(note, ({ buffer }) => buffer.history.canUndo);
    const canRedo = useObserved(note, ({ buffer }) => buffer.history.canRedo);
    const [skipFirstLine, setSkipFirstLine] = useState(false);
    // `sequence` remounts the announcement, so that a repeated message is spoken again.
    const [outcome, setOutcome] = useState({ message: null, tone: 'accent', sequence: 0 });
    const hasSelection = selection.start < selection.end;
    const groups = useMemo(() => groupTools(kind, text), [kind, text]);

    const showOutcome = (message, tone = 'accent') => setOutcome({ message, tone, sequence: outcome.sequence + 1 });

    function runTool(tool) {
        try {
            showOutcome(note.runTool(tool, { skipFirstLine }));
        } catch (error) {
            diagnostics.recordError('tool', error);
            showOutcome(getUserMessage(error), 'danger');
        }
    }

    function changeSkipFirstLine(value) {
        setSkipFirstLine(value);
        showOutcome(null);
    }

    function clearSelection() {
        note.select(caretAt(selection.start));
        showOutcome(null);
    }

    function undo() {
        note.undo();
        showOutcome('Undone');
    }

    function redo() {
        note.redo();
        showOutcome('Redone');
    }

    return (
        <Sheet
            compact
            title="Tools"
            closeLabel="Close tools"
            headerActions={
                <>
                    <IconButton icon="undo" label="Undo" disabled={!canUndo} onPress={undo} />
                    <IconButton icon="redo" label="Redo" disabled={!canRedo} onPress={redo} />
                </>
            }
            subheader={
                <View style={styles.status}>
                    <Announcement
                        key={outcome.sequence}
                        role="status"
                        message={outcome.message ?? describeScope(text, selection, { skipFirstLine })}
                        tone={outcome.tone}
                        style={styles.message}
                    />
                    {hasSelection && <Chip icon="select-off" title="Use whole note" onPress={clearSelection} />}
                </View>
            }
            onDismiss={onClose}
        >
            {!hasSelection && (
                <SwitchRow
                    label="Skip first line"
                    value={skipFirstLine}
                    style={styles.switch}
                    onChange={changeSkipFirstLine}
                />
            )}
            {groups.map(([title, tools]) => (
                <ToolGroup key={title} title={title} tools={tools} onRun={runTool} />
            ))}
        </Sheet>
    );
}

const useStyles = themed((palette) => ({
    status: {
        ...ROW,
        flexWrap: 'wrap',
        columnGap: 8,
        paddingHorizontal: GUTTER,
        borderBottomWidth: 1,
        borderBottomColor: palette.rule,
    },
    message: { flexGrow: 1, flexBasis: 112, paddingVertical: 4 },
    switch: { marginBottom: -16 },
}));
