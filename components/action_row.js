import { StyleSheet } from 'react-native';
import { GUTTER, ROW, TARGET } from '../palette.js';
import Icon from './icon.js';
import Label from './label.js';
import Touchable from './touchable.js';

export default function ActionRow({ icon, title, tone, ...props }) {
    return (
        <Touchable singleTap aria-label={title} style={styles.row} {...props}>
            <Icon name={icon} tone={tone} />
            <Label tone={tone} style={styles.title}>
                {title}
            </Label>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { ...ROW, gap: GUTTER, minHeight: TARGET },
    title: { flex: 1 },
});
