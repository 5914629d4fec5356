import { View } from 'react-native';
import Label from '../../components/label.js';
import { themed } from '../../contexts/palette_context.js';
import { CORNER, GUTTER } from '../../palette.js';

export default function Group({ title, footnote, children }) {
    return (
        <View style={useStyles().group}>
            <Label role="heading" type="title" tone="heading">
                {title}
            </Label>
            {children}
            {footnote && (
                <Label type="detail" tone="muted">
                    {footnote}
                </Label>
            )}
        </View>
    );
}

const useStyles = themed((palette) => ({
    group: { gap: 6, padding: GUTTER, borderRadius: CORNER.group, backgroundColor: palette.card },
}));
