import { themed } from '../contexts/palette_context.js';
import { CORNER, GUTTER, ROW, TARGET } from '../palette.js';
import Icon from './icon.js';
import Label from './label.js';
import Spinner from './spinner.js';
import Touchable from './touchable.js';

/** `look` is 'main', 'quiet' or 'danger'. A button meant for repeated taps needs `singleTap={false}`. */
export default function Button({ title, icon, look = 'main', busy = false, style, onPress, ...props }) {
    const styles = useStyles();
    const tone = look === 'quiet' ? 'ink' : 'onButton';
    return (
        <Touchable
            singleTap
            aria-label={title}
            aria-busy={busy}
            style={[styles.button, styles[look], style]}
            onPress={() => busy || onPress()}
            {...props}
        >
            {busy ? <Spinner tone={tone} /> : icon && <Icon name={icon} tone={tone} size={20} />}
            <Label type="title" tone={tone} style={styles.title}>
                {title}
            </Label>
        </Touchable>
    );
}

const useStyles = themed((palette) => ({
    button: {
        ...ROW,
        justifyContent: 'center',
        gap: 8,
        minHeight: TARGET,
        paddingHorizontal: GUTTER,
        paddingVertical: 8,
        borderRadius: CORNER.control,
    },
    main: { backgroundColor: palette.button },
    danger: { backgroundColor: palette.dangerButton },
    quiet: { backgroundColor: palette.quiet, borderWidth: 1, borderColor: palette.outline },
    title: { flexShrink: 1, textAlign: 'center' },
}));
