import IconButton from '../../../components/icon_button.js';
import { themed } from '../../../contexts/palette_context.js';
import { CORNER } from '../../../palette.js';

export default function HideDoneButton({ editor, hidesDone }) {
    const styles = useStyles();
    return (
        <IconButton
            icon={hidesDone ? 'eye-off' : 'eye-check-outline'}
            label={hidesDone ? 'Show done' : 'Hide done'}
            tone={hidesDone ? 'onButton' : 'ink'}
            style={[styles.button, hidesDone && styles.active]}
            onPress={() => editor.setHidesDone(!hidesDone)}
        />
    );
}

const useStyles = themed((palette) => ({
    button: { borderRadius: CORNER.group, backgroundColor: palette.card },
    active: { backgroundColor: palette.button },
}));
