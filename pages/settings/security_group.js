import Announcement from '../../components/announcement.js';
import SwitchRow from '../../components/switch_row.js';
import { usePreference, useServices } from '../../contexts/services_context.js';
import { useSubmission } from '../../contexts/use_submission.js';
import Group from './group.js';

export default function SecurityGroup() {
    const { biometricKeys } = useServices();
    const { submit, failure } = useSubmission();
    const isOn = usePreference('biometricEnabled');
    return (
        <Group
            title="Security"
            footnote="After you enter a note’s or the journal’s password once more, your face or fingerprint opens it on this device."
        >
            <SwitchRow
                label="Biometric unlock"
                value={isOn}
                onChange={(enabled) => submit(() => biometricKeys.setEnabled(enabled))}
            />
            <Announcement message={failure?.message} />
        </Group>
    );
}
