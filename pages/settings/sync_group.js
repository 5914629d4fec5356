import ActionRow from '../../components/action_row.js';
import Announcement from '../../components/announcement.js';
import ConfirmDialog from '../../components/confirm_dialog.js';
import SwitchRow from '../../components/switch_row.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, useServices } from '../../contexts/services_context.js';
import { useSubmission } from '../../contexts/use_submission.js';
import Group from './group.js';
import SyncKeySheet from './sync_key_sheet.js';
import SyncSetupSheet from './sync_setup_sheet.js';
import SyncStatus from './sync_status.js';

const LEAVE = {
    title: 'Leave this notebook?',
    message:
        'This device will stop syncing and forget its sync key. Your notes stay here, and the cloud copy stays for your other devices.',
    verb: 'Leave',
};
const ERASE = {
    title: 'Erase cloud copy?',
    message: 'The server’s copy will be erased, and every device will stop syncing. The notes on each device stay.',
    verb: 'Erase',
};

export default function SyncGroup() {
    const { sync } = useServices();
    const { present, attempt, notify } = useOverlays();
    const { submit, busy, failure } = useSubmission();
    const isOn = useObserved(sync.state, ({ value }) => value.enabled);
    const hasJoined = useObserved(sync.state, ({ value }) => value.enabled || value.tokenHash !== '');
    const isSignedOut = useObserved(sync, ({ status }) => status === 'signed-out');

    async function setUp() {
        const key = await present(SyncSetupSheet, {
            earlier: isSignedOut ? null : await sync.membership.credentials(),
        });
        if (key) await present(SyncKeySheet, { syncKey: key });
    }

    async function showKey() {
        const credentials = await sync.membership.credentials();
        await (credentials ? present(SyncKeySheet, { syncKey: credentials.key }) : setUp());
    }

    const confirmThen = (question, task, outcome) => async () => {
        if (await present(ConfirmDialog, question)) await submit(() => task().then(() => notify(outcome)));
    };

    return (
        <Group
            title="Sync"
            footnote={
                !hasJoined &&
                'Keeps your notes on all your devices, end-to-end encrypted and with no account. Nothing is sent while it is off.'
            }
        >
            <SwitchRow
                label="Cloud sync"
                value={isOn}
                onChange={(enabled) => (hasJoined ? sync.setEnabled(enabled) : attempt(setUp))}
            />
            {hasJoined && (
                <>
                    <SyncStatus />
                    {isSignedOut ? (
                        <ActionRow
                            icon="key-plus"
                            title="Enter a sync key, or start anew"
                            onPress={() => attempt(setUp)}
                        />
                    ) : (
                        <ActionRow icon="key-outline" title="Show sync key" onPress={() => attempt(showKey)} />
                    )}
                    <ActionRow
                        icon="exit-to-app"
                        title="Leave this notebook"
                        disabled={busy}
                        onPress={confirmThen(LEAVE, () => sync.leave(), 'This device no longer syncs')}
                    />
                    {!isSignedOut && (
                        <ActionRow
                            icon="cloud-remove-outline"
                            title="Erase cloud copy"
                            tone="danger"
                            disabled={busy}
                            onPress={confirmThen(ERASE, () => sync.erase(), 'Cloud copy erased')}
                        />
                    )}
                </>
            )}
            <Announcement message={failure?.message} />
        </Group>
    );
}
