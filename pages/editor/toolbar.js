import { View } from 'react-native';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import Touchable from '../../components/touchable.js';
import { themed } from '../../contexts/palette_context.js';
import { TARGET } from '../../palette.js';

export default function Toolbar({ items }) {
    const styles = useStyles();
    return (
        <View style={styles.bar}>
            {items.map(({ title, icon, disabled, run }) => (
                <Touchable
                    key={title}
                    singleTap
                    aria-label={title}
                    disabled={disabled}
                    style={styles.cell}
                    onPress={run}
                >
                    <Icon name={icon} />
                    <Label type="caption" tone="muted" numberOfLines={1} adjustsFontSizeToFit>
                        {title}
                    </Label>
                </Touchable>
            ))}
        </View>
    );
}

const useStyles = themed((palette) => ({
    bar: { flexDirection: 'row', borderTopWidth: 1, borderTopColor: palette.card },
    cell: {
        flexGrow: 1,
        flexShrink: 1,
        minWidth: TARGET,
        minHeight: 64,
        alignItems: 'center',
        justifyContent: 'center',
        gap: 2,
    },
}));
