import Icon from '../../../components/icon.js';
import Label from '../../../components/label.js';
import Touchable from '../../../components/touchable.js';
import { themed } from '../../../contexts/palette_context.js';
import { CORNER, TARGET } from '../../../palette.js';

/** An icon above its `caption`. With a boolean `isOn` it is a switch, which is filled while it is on. */
export default function OptionButton({ icon, label, caption, isOn, onPress }) {
    const styles = useStyles();
    const switchProps = isOn !== undefined && { role: 'switch', 'aria-checked': isOn };
    return (
        <Touchable {...switchProps} aria-label={label} style={[styles.button, isOn && styles.on]} onPress={onPress}>
            <Icon name={icon} size={20} tone={isOn ? 'onButton' : 'ink'} />
            <Label type="caption" tone={isOn ? 'onButton' : 'muted'}>
                {caption}
            </Label>
        </Touchable>
    );
}

const useStyles = themed((palette) => ({
    button: {
        minWidth: TARGET,
        minHeight: TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 3,
        borderRadius: CORNER.control,
        borderWidth: 2,
        borderColor: palette.page,
    },
    on: { backgroundColor: palette.button },
}));
