import { useState } from 'react';
import ActionRow from '../../components/action_row.js';
import Announcement from '../../components/announcement.js';
import ProgressBar from '../../components/progress_bar.js';
import { useServices } from '../../contexts/services_context.js';
import { useSubmission } from '../../contexts/use_submission.js';
import { formatNumber, plural } from '../../core/text/plural.js';
import Group from './group.js';

export default function BackupGroup() {
    const { backup } = useServices();
    const { submit, busy, progress, failure } = useSubmission();
    const [result, setResult] = useState(null);

    async function exportBackup(onProgress) {
        setResult(null);
        setResult(await backup.export(onProgress));
    }

    const leftOut = result?.leftOut.map((title) => `“${title}”`).join(', ');
    return (
        <Group
            title="Backup"
            footnote="Your notes are kept out of iCloud and Google backups, so export one now and then. Locked notes stay encrypted in it."
        >
            <ActionRow
                icon="tray-arrow-up"
                title="Export backup"
                disabled={busy}
                onPress={() => submit(exportBackup)}
            />
            {progress && (
                <ProgressBar
                    {...progress}
                    label={`${formatNumber(progress.done)} of ${plural(progress.total, 'note')}`}
                />
            )}
            <Announcement tone="ink" message={result && `The backup file holds ${plural(result.count, 'note')}.`} />
            <Announcement
                message={
                    leftOut
                        ? `These could not be read, and are not in it: ${leftOut}. Open each, then export again.`
                        : failure?.message
                }
            />
        </Group>
    );
}
