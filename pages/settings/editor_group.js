import Label from '../../components/label.js';
import SwitchRow from '../../components/switch_row.js';
import { themed, usePalette } from '../../contexts/palette_context.js';
import { usePreference, useServices, useWritingStyle } from '../../contexts/services_context.js';
import { FONT_SIZES, VERSIONS_KEPT } from '../../core/storage/preferences.js';
import { CORNER } from '../../palette.js';
import Group from './group.js';
import NumberSetting from './number_setting.js';

export default function EditorGroup() {
    const styles = useStyles();
    const writing = useWritingStyle();
    const { preferences } = useServices();
    const isDark = usePalette().scheme === 'dark';
    const followsSystemTheme = usePreference('followSystemTheme');
    return (
        <Group title="Editor">
            <NumberSetting name="fontSize" label="Font size" unit=" pt" {...FONT_SIZES} />
            <Label style={[writing, styles.sample]}>Plain text != dull</Label>
            <NumberSetting name="versionsKept" label="Versions kept" step={5} {...VERSIONS_KEPT} />
            <Label type="detail" tone="muted">
                For each note. A lower number applies when a note next saves a version.
            </Label>
            <SwitchRow
                label="Dark theme"
                value={isDark}
                onChange={(dark) => preferences.set({ dark, followSystemTheme: false })}
            />
            <SwitchRow
                label="Follow system theme"
                value={followsSystemTheme}
                onChange={(followSystemTheme) => preferences.set({ followSystemTheme })}
            />
        </Group>
    );
}

const useStyles = themed((palette) => ({
    sample: { padding: 12, borderRadius: CORNER.control, overflow: 'hidden', backgroundColor: palette.page },
}));
