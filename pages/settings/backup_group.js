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
            footnote="A backup is a copy to keep, and to read without Bareleaf. It can’t be imported: a new phone gets your notes through Cloud sync. Locked notes stay encrypted in it. Notes are kept out of iCloud and Google backups."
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
            <Announcement message={leftOut ? `These are damaged, and are not in it: ${leftOut}.` : failure?.message} />
        </Group>
    );
}
