import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/button.js';
import ButtonRow from '../../components/button_row.js';
import Label from '../../components/label.js';
import { useEditRunner } from '../../components/long_text.js';
import { describeMoment } from '../../components/moments.js';
import PageHeader from '../../components/page_header.js';
import Tabs from '../../components/tabs.js';
import { useCopy } from '../../components/use_copy.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { useBackButton } from '../../contexts/use_back_button.js';
import { compareLines } from '../../core/text/compare.js';
import { plural } from '../../core/text/plural.js';
import { GUTTER } from '../../palette.js';
import ChangedLines from './changed_lines.js';
import VersionText from './version_text.js';

function summarise(changes) {
    if (!changes) return 'These texts are too different to compare, so this is the version’s text.';
    const count = (sign) => changes.filter((change) => change.sign === sign).length;
    if (count('+') + count('-') === 0) return 'This version is the same as the note now.';
    return `Restoring adds ${plural(count('+'), 'line')} (+) and removes ${plural(count('-'), 'line')} (-).`;
}

export default function VersionPreview({ note, version, text, tab: firstTab, onBack }) {
    const navigation = useNavigation();
    const { clock } = useServices();
    const { notify } = useOverlays();
    const runEdit = useEditRunner(note);
    const copy = useCopy();
    const [tab, setTab] = useState(firstTab);
    const now = useObserved(note, () => note.text);
    const changes = useMemo(() => tab === 'Changes' && compareLines(now, text), [tab, now, text]);
    useBackButton(onBack);

    function restore() {
        note.replaceText(text, 'restore');
        navigation.goBack();
        notify(text === now ? 'Nothing to change' : 'Version restored');
    }

    return (
        <>
            <PageHeader title={describeMoment(version.savedAt, clock.now())} onBack={onBack} />
            <Tabs titles={['Text', 'Changes']} selected={tab} onSelect={setTab} />
            {tab === 'Changes' && (
                <Label type="detail" tone="muted" style={styles.summary}>
                    {summarise(changes)}
                </Label>
            )}
            {changes ? <ChangedLines changes={changes} /> : <VersionText text={text} />}
            <ButtonRow style={styles.buttons}>
                <Button title="Copy" look="quiet" onPress={() => copy(text)} />
                <Button title="Restore" onPress={() => runEdit(restore)} />
            </ButtonRow>
        </>
    );
}

const styles = StyleSheet.create({
    summary: { marginHorizontal: GUTTER, marginBottom: 8 },
    buttons: { padding: GUTTER },
});
