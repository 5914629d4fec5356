import Chip from '../../../components/chip.js';
import IconButton from '../../../components/icon_button.js';
import { themed } from '../../../contexts/palette_context.js';
import { CORNER } from '../../../palette.js';

export default function HideDoneButton({ editor, hidesDone, showsTitle }) {
    const styles = useStyles();
    const title = hidesDone ? 'Show done' : 'Hide done';
    const props = { icon: hidesDone ? 'eye-off' : 'eye-check-outline', onPress: () => editor.setHidesDone(!hidesDone) };
    if (showsTitle) return <Chip {...props} title={title} />;
    return (
        <IconButton
            {...props}
            label={title}
            tone={hidesDone ? 'onButton' : 'ink'}
            style={[styles.button, hidesDone && styles.active]}
        />
    );
}

const useStyles = themed((palette) => ({
    button: { borderRadius: CORNER.group, backgroundColor: palette.card },
    active: { backgroundColor: palette.button },
}));
