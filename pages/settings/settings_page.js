import { ScrollView, StyleSheet } from 'react-native';
import ActionRow from '../../components/action_row.js';
import CopyDiagnosticsButton from '../../components/copy_diagnostics_button.js';
import Label from '../../components/label.js';
import PageHeader from '../../components/page_header.js';
import { useServices } from '../../contexts/services_context.js';
import { RETENTION_DAYS } from '../../core/notes/deleted_notes.js';
import { GUTTER } from '../../palette.js';
import BackupGroup from './backup_group.js';
import EditorGroup from './editor_group.js';
import Group from './group.js';
import SecurityGroup from './security_group.js';
import SyncGroup from './sync_group.js';

export default function SettingsPage({ navigation }) {
    const { appVersion } = useServices();
    return (
        <>
            <PageHeader title="Settings" />
            <ScrollView contentContainerStyle={styles.content}>
                <SyncGroup />
                <EditorGroup />
                <SecurityGroup />
                <Group title="Deleted notes" footnote={`A deleted note can be restored for ${RETENTION_DAYS} days.`}>
                    <ActionRow
                        icon="delete-restore"
                        title="Recently deleted"
                        onPress={() => navigation.navigate('RecentlyDeleted')}
                    />
                </Group>
                <BackupGroup />
                <Group title="About" footnote="Notes are set in JetBrains Mono, under the SIL Open Font License.">
                    <Label>Bareleaf {appVersion}</Label>
                    <Label type="detail">Plain text, with no account. Bareleaf collects nothing about you.</Label>
                    <CopyDiagnosticsButton />
                </Group>
            </ScrollView>
        </>
    );
}

const styles = StyleSheet.create({
    content: { gap: GUTTER, padding: GUTTER, paddingTop: 4 },
});
