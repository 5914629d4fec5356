import IconButton from '../../../components/icon_button.js';
import { themed } from '../../../contexts/palette_context.js';
import { CORNER } from '../../../palette.js';

/** An icon that is filled while its option is on. */
export default function OptionToggle({ value, onChange, ...props }) {
    const styles = useStyles();
    return (
        <IconButton
            {...props}
            role="switch"
            aria-checked={value}
            tone={value ? 'onButton' : 'ink'}
            style={value && styles.on}
            onPress={() => onChange(!value)}
        />
    );
}

const useStyles = themed((palette) => ({
    on: { borderRadius: CORNER.group, borderWidth: 4, borderColor: palette.page, backgroundColor: palette.button },
}));
