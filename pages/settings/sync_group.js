import { useState } from 'react';
import ActionRow from '../../components/action_row.js';
import ConfirmDialog from '../../components/confirm_dialog.js';
import SwitchRow from '../../components/switch_row.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useObserved, usePreference, useServices } from '../../contexts/services_context.js';
import { plural } from '../../core/text/plural.js';
import Group from './group.js';
import SyncKeySheet from './sync_key_sheet.js';
import SyncSetupSheet from './sync_setup_sheet.js';
import SyncStatus from './sync_status.js';

const SYNC_FOOTNOTE =
    'Cloud sync keeps your notes on all your devices, end-to-end encrypted and with no account. Nothing is sent while it is off.';
const COMBINE_FOOTNOTE =
    'When two devices change different parts of a note, Combine automatically keeps both changes without asking.';
const ERASE = {
    title: 'Erase cloud copy?',
    message: 'The server’s copy will be erased, and every device will stop syncing. The notes on each device stay.',
    verb: 'Erase',
};

function createLeaveQuestion(pendingCount) {
    const outcome =
        'This device will stop syncing and forget its sync key. Your notes stay here, and the cloud copy stays for your other devices.';
    const warning = `${plural(pendingCount, 'note has', 'notes have')} unsent changes, which your other devices won’t get.`;
    return {
        title: 'Leave this notebook?',
        message: pendingCount > 0 ? `${warning} ${outcome}` : outcome,
        verb: 'Leave',
    };
}

export default function SyncGroup() {
    const { sync, preferences } = useServices();
    const { present, attempt, notify } = useOverlays();
    const [busy, setBusy] = useState(false);
    const combineAutomatically = usePreference('combineAutomatically');
    const isOn = useObserved(sync.state, ({ value }) => value.enabled);
    const hasJoined = useObserved(sync.state, () => sync.membership.hasJoined);
    const isSignedOut = useObserved(sync, ({ status }) => status === 'signed-out');

    async function setUp() {
        const key = await present(SyncSetupSheet, {
            earlier: isSignedOut ? null : await sync.membership.readCredentials(),
        });
        if (key) await present(SyncKeySheet, { syncKey: key, address: sync.state.value.address });
    }

    async function showKey() {
        const credentials = await sync.membership.readCredentials();
        await (credentials
            ? present(SyncKeySheet, { syncKey: credentials.key, address: credentials.address })
            : setUp());
    }

    async function runIfConfirmed(question, task, successMessage) {
        if (!(await present(ConfirmDialog, question))) return;
        setBusy(true);
        await attempt(() => task().then(() => notify(successMessage)));
        setBusy(false);
    }

    return (
        <Group title="Sync" footnote={hasJoined ? COMBINE_FOOTNOTE : SYNC_FOOTNOTE}>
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
                        onPress={() =>
                            runIfConfirmed(
                                createLeaveQuestion(sync.pendingCount),
                                () => sync.leave(),
                                'This device no longer syncs',
                            )
                        }
                    />
                    {!isSignedOut && (
                        <ActionRow
                            icon="cloud-remove-outline"
                            title="Erase cloud copy"
                            tone="danger"
                            disabled={busy}
                            onPress={() => runIfConfirmed(ERASE, () => sync.erase(), 'Cloud copy erased')}
                        />
                    )}
                </>
            )}
            <SwitchRow
                label="Combine automatically"
                value={combineAutomatically}
                onChange={(value) => preferences.set({ combineAutomatically: value })}
            />
        </Group>
    );
}
