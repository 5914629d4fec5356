import { useWindowDimensions, View } from 'react-native';
import Icon from '../../../components/icon.js';
import Label from '../../../components/label.js';
import Touchable from '../../../components/touchable.js';
import { themed } from '../../../contexts/palette_context.js';
import { CORNER, ROW, TARGET } from '../../../palette.js';

const MIN_TWO_COLUMN_WIDTH = 300;

/** Tools as buttons in two columns, or in one where the text is large. */
export default function ToolGroup({ title, tools, onRun }) {
    const styles = useStyles();
    const { width, fontScale } = useWindowDimensions();
    const cellWidth = width / fontScale < MIN_TWO_COLUMN_WIDTH ? '100%' : '50%';
    return (
        <View style={styles.group}>
            {title !== '' && (
                <Label role="heading" type="detail" tone="muted">
                    {title}
                </Label>
            )}
            <View style={styles.grid}>
                {tools.map((tool) => (
                    <View key={tool.id} style={[styles.cell, { width: cellWidth }]}>
                        <Touchable singleTap aria-label={tool.title} style={styles.button} onPress={() => onRun(tool)}>
                            <Icon name={tool.icon} tone="accent" size={20} />
                            <Label type="detail" style={styles.title}>
                                {tool.title}
                            </Label>
                        </Touchable>
                    </View>
                ))}
            </View>
        </View>
    );
}

const useStyles = themed((palette) => ({
    group: { gap: 2, paddingTop: 4 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -4, marginBottom: -4 },
    cell: { padding: 4 },
    button: {
        ...ROW,
        flexGrow: 1,
        gap: 8,
        minHeight: TARGET,
        paddingHorizontal: 8,
        paddingVertical: 2,
        borderRadius: CORNER.control,
        borderWidth: 1,
        borderColor: palette.outline,
        backgroundColor: palette.quiet,
    },
    title: { flex: 1 },
}));
