import { Keyboard } from 'react-native';
import IconButton from '../../components/icon_button.js';

export default function HideKeyboardButton({ style }) {
    return (
        <IconButton
            singleTap
            icon="keyboard-close-outline"
            label="Hide keyboard"
            style={style}
            onPress={() => Keyboard.dismiss()}
        />
    );
}
