import { StyleSheet, View } from 'react-native';
import Icon from './icon.js';
import Label from './label.js';

/** Says why there is nothing to show. Its children are what to do next. */
export default function EmptyState({ icon, title, detail, children }) {
    return (
        <View style={styles.state}>
            <Icon name={icon} tone="muted" size={48} />
            <Label role="heading" type="header" style={styles.centred}>
                {title}
            </Label>
            {detail && (
                <Label tone="muted" style={styles.centred}>
                    {detail}
                </Label>
            )}
            <View style={styles.next}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    state: { alignItems: 'center', gap: 8, paddingHorizontal: 24, paddingTop: 56 },
    centred: { maxWidth: 340, textAlign: 'center' },
    next: { maxWidth: '100%', marginTop: 12 },
});
