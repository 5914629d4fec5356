import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/button.js';
import Chip from '../../../components/chip.js';
import Label from '../../../components/label.js';
import { useOverlays } from '../../../contexts/overlay_context.js';
import { MAKE_ITEMS_BELOW_NAME } from '../../../core/kinds/checklist_actions.js';
import { plural } from '../../../core/text/plural.js';
import { ROW } from '../../../palette.js';

export default memo(function ChecklistFooter({ note, editor, hasItems, hasRows, hiddenCount, readOnly }) {
    const { attempt, notify } = useOverlays();
    return (
        <View style={styles.footer}>
            {!hasItems && (
                <Label tone="muted">
                    No items yet.{!readOnly && ' Add one below, or paste several lines at once.'}
                </Label>
            )}
            {!hasItems && hasRows && !readOnly && (
                <Button
                    title="Turn these lines into items"
                    look="quiet"
                    onPress={() => attempt(() => notify(note.runTool(MAKE_ITEMS_BELOW_NAME)))}
                />
            )}
            <View style={styles.line}>
                {!readOnly && (
                    <Chip icon="playlist-plus" title="Add section" onPress={() => attempt(() => editor.addSection())} />
                )}
                {hiddenCount > 0 && (
                    <Label type="detail" tone="muted">
                        {plural(hiddenCount, 'done item')} hidden
                    </Label>
                )}
            </View>
        </View>
    );
});

const styles = StyleSheet.create({
    footer: { gap: 8, paddingVertical: 8 },
    line: { ...ROW, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
});
