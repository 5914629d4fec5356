import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROW } from '../palette.js';
import IconButton from './icon_button.js';
import Label from './label.js';

export default function PageHeader({ title, onBack, children }) {
    const navigation = useNavigation();
    return (
        <View style={styles.header}>
            <IconButton
                icon="arrow-left"
                label="Back"
                onPress={onBack ?? (() => navigation.isFocused() && navigation.goBack())}
            />
            {title && (
                <Label role="heading" type="header" style={styles.title}>
                    {title}
                </Label>
            )}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: { ...ROW, minHeight: 56, paddingHorizontal: 4 },
    title: { flex: 1, marginStart: 4 },
});
