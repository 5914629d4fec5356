import { StyleSheet } from 'react-native';
import { TARGET } from '../palette.js';
import Icon from './icon.js';
import Touchable from './touchable.js';

export default function IconButton({ icon, label, tone, style, ...props }) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...props}>
            <Icon name={icon} tone={tone} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
});
