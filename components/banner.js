import { View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { useAnnouncement } from '../contexts/use_announcement.js';
import { CORNER, GUTTER, ROW, TARGET } from '../palette.js';
import Icon from './icon.js';
import Label from './label.js';
import Touchable from './touchable.js';

/** A standing message. It is either a button itself, with `onPress`, or has `actions` of `{ title, run }`. */
export default function Banner({ icon, tone = 'accent', message, detail, actions, onPress }) {
    const styles = useStyles();
    const Frame = onPress ? Touchable : View;
    useAnnouncement(!onPress && [message, detail].filter(Boolean).join(' '));
    return (
        <Frame style={styles.banner} {...(onPress ? { onPress, singleTap: true } : { role: 'status' })}>
            <View style={styles.row}>
                <Icon name={icon} tone={tone} size={20} />
                <View style={styles.words}>
                    <Label type="detail">{message}</Label>
                    {detail && (
                        <Label type="detail" tone="muted">
                            {detail}
                        </Label>
                    )}
                </View>
            </View>
            {actions && (
                <View style={styles.actions}>
                    {actions.map(({ title, run }) => (
                        <Touchable key={title} singleTap style={styles.action} onPress={run}>
                            <Label type="detail" tone="accent" style={styles.actionTitle}>
                                {title}
                            </Label>
                        </Touchable>
                    ))}
                </View>
            )}
        </Frame>
    );
}

const useStyles = themed((palette) => ({
    banner: { marginHorizontal: GUTTER, marginBottom: 8, borderRadius: CORNER.group, backgroundColor: palette.card },
    row: { ...ROW, gap: 12, minHeight: TARGET, paddingHorizontal: 12, paddingVertical: 8 },
    words: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', marginTop: -8 },
    action: { justifyContent: 'center', minHeight: TARGET, paddingHorizontal: 12 },
    actionTitle: { fontWeight: 'bold' },
}));
