import { View } from 'react-native';
import ActionRow from '../../components/action_row.js';
import Label from '../../components/label.js';
import Sheet from '../../components/sheet.js';
import { themed } from '../../contexts/palette_context.js';

/** Closes with the chosen tool. */
export default function ToolsSheet({ scope, groups, onClose }) {
    const styles = useStyles();
    return (
        <Sheet title="Tools" onDismiss={onClose}>
            <Label type="detail" tone="accent">
                {scope}
            </Label>
            {groups
                .filter((tools) => tools.length > 0)
                .map((tools) => (
                    <View key={tools[0].title} style={styles.group}>
                        {tools.map((tool) => (
                            <ActionRow
                                key={tool.title}
                                icon={tool.icon}
                                title={tool.title}
                                onPress={() => onClose(tool)}
                            />
                        ))}
                    </View>
                ))}
        </Sheet>
    );
}

const useStyles = themed((palette) => ({
    group: { paddingTop: 8, borderTopWidth: 1, borderTopColor: palette.rule },
}));
