import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { View } from 'react-native';
import { usePalette } from '../contexts/palette_context.js';

/** `tone` names a colour of the palette. Without a `label`, screen readers pass over it. */
export default function Icon({ name, tone = 'ink', size = 24, label }) {
    const glyph = <MaterialCommunityIcons aria-hidden name={name} size={size} color={usePalette()[tone]} />;
    return label ? (
        <View accessible role="img" aria-label={label}>
            {glyph}
        </View>
    ) : (
        glyph
    );
}
