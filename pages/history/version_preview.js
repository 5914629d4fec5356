import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/button.js';
import ButtonRow from '../../components/button_row.js';
import EmptyState from '../../components/empty_state.js';
import IconButton from '../../components/icon_button.js';
import PageHeader from '../../components/page_header.js';
import Spinner from '../../components/spinner.js';
import Tabs from '../../components/tabs.js';
import { useCopy } from '../../components/use_copy.js';
import { useNoteActions } from '../../components/use_note_actions.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved } from '../../contexts/services_context.js';
import { useDates } from '../../contexts/use_dates.js';
import { useBackButton } from '../../contexts/use_back_button.js';
import { GUTTER } from '../../palette.js';
import ChangedLines from './changed_lines.js';
import { useAsyncResult } from './use_async_result.js';
import VersionText from './version_text.js';

const LOCKED = {
    icon: 'lock',
    title: 'Locked version',
    detail: 'This text is under the password that the note had when it was written.',
};
const DAMAGED = {
    icon: 'alert-circle-outline',
    title: 'Damaged version',
    detail: 'It can’t be opened. The other versions are not affected.',
};

/** The version at `index` of `reader`, with steps to its neighbours. */
export default function VersionPreview({ note, reader, index, initialTab, onSelect, onBack }) {
    const navigation = useNavigation();
    const { formatMoment } = useDates();
    const { notify, attempt } = useOverlays();
    const { requestKey } = useNoteActions();
    const copy = useCopy();
    const [tab, setTab] = useState(initialTab);
    const currentText = useObserved(note, () => note.text);
    const { value: text, error } = useAsyncResult(
        useCallback(() => reader.readText(index, requestKey), [reader, index, requestKey]),
    );
    const hasText = text !== undefined;
    useBackButton(onBack);

    async function restoreVersion() {
        note.replaceText(text, 'restore');
        navigation.goBack();
        if (await note.save()) notify(text === currentText ? 'Nothing to change' : 'Version restored');
    }

    function renderBody() {
        if (error) return <EmptyState {...(error.code === 'missing-key' ? LOCKED : DAMAGED)} />;
        if (!hasText) return <Spinner label="Loading version" style={styles.body} />;
        return tab === 'Changes' ? <ChangedLines before={currentText} after={text} /> : <VersionText text={text} />;
    }

    return (
        <>
            <PageHeader title={formatMoment(reader.entries[index].savedAt)} onBack={onBack}>
                <IconButton
                    icon="chevron-left"
                    label="Previous version"
                    disabled={index === reader.entries.length - 1}
                    onPress={() => onSelect(index + 1)}
                />
                <IconButton
                    icon="chevron-right"
                    label="Next version"
                    disabled={index === 0}
                    onPress={() => onSelect(index - 1)}
                />
            </PageHeader>
            <Tabs titles={['Text', 'Changes']} selected={tab} onSelect={setTab} />
            <View style={styles.body}>{renderBody()}</View>
            <ButtonRow style={styles.buttons}>
                <Button title="Copy" look="quiet" disabled={!hasText} onPress={() => copy(text)} />
                <Button title="Restore" disabled={!hasText} onPress={() => attempt(restoreVersion)} />
            </ButtonRow>
        </>
    );
}

const styles = StyleSheet.create({
    body: { flex: 1 },
    buttons: { padding: GUTTER },
});
