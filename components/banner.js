import { Keyboard, View } from 'react-native';
import { themed } from '../contexts/palette_context.js';
import { useKeyboardVisibility } from '../contexts/services_context.js';
import { useAnnouncement } from '../contexts/use_announcement.js';
import { CORNER, GUTTER, ROW, TARGET } from '../palette.js';
import Button from './button.js';
import Icon from './icon.js';
import Label from './label.js';
import Touchable from './touchable.js';

/**
 * A standing message. It is either a button itself, with `onPress`, or has `actions` of `{ title, run, isMain? }`.
 * With actions it could fill the room above the keyboard, so there it collapses to `message` until it is tapped.
 */
export default function Banner({ icon, tone = 'accent', message, detail, actions, onPress }) {
    const styles = useStyles();
    const isCollapsed = useKeyboardVisibility() && actions !== undefined;
    const handlePress = isCollapsed ? () => Keyboard.dismiss() : onPress;
    const Frame = handlePress ? Touchable : View;
    useAnnouncement(!onPress && [message, detail].filter(Boolean).join(' '));
    return (
        <Frame
            style={styles.banner}
            {...(handlePress ? { onPress: handlePress, singleTap: true } : { role: 'status' })}
        >
            <View style={styles.row}>
                <Icon name={icon} tone={tone} size={20} />
                <View style={styles.words}>
                    <Label type="detail">{message}</Label>
                    {detail && !isCollapsed && (
                        <Label type="detail" tone="muted">
                            {detail}
                        </Label>
                    )}
                </View>
                {isCollapsed && <Icon name="chevron-down" tone="muted" />}
            </View>
            {actions && !isCollapsed && (
                <View style={styles.actions}>
                    {actions.map(({ title, run, isMain }) =>
                        isMain ? (
                            <Button key={title} title={title} style={styles.mainAction} onPress={run} />
                        ) : (
                            <Touchable key={title} singleTap style={styles.action} onPress={run}>
                                <Label type="detail" tone="accent" style={styles.actionTitle}>
                                    {title}
                                </Label>
                            </Touchable>
                        ),
                    )}
                </View>
            )}
        </Frame>
    );
}

const useStyles = themed((palette) => ({
    banner: { marginHorizontal: GUTTER, marginBottom: 8, borderRadius: CORNER.group, backgroundColor: palette.card },
    row: { ...ROW, gap: 12, minHeight: TARGET, paddingHorizontal: 12, paddingVertical: 8 },
    words: { flex: 1 },
    actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'flex-end' },
    action: { justifyContent: 'center', minHeight: TARGET, paddingHorizontal: 12 },
    mainAction: { marginHorizontal: 8, marginBottom: 8 },
    actionTitle: { fontWeight: 'bold' },
}));
