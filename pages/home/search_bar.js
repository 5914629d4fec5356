import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import Icon from '../../components/icon.js';
import IconButton from '../../components/icon_button.js';
import Input, { EXACT_TYPING } from '../../components/input.js';
import { themed } from '../../contexts/palette_context.js';
import { useServices } from '../../contexts/services_context.js';
import { CORNER, GUTTER, ROW } from '../../palette.js';

export default function SearchBar({ query, onChange, onDictate }) {
    const styles = useStyles();
    const navigation = useNavigation();
    const { search } = useServices();
    return (
        <View style={styles.bar}>
            <Icon name="magnify" tone="muted" />
            <Input
                {...EXACT_TYPING}
                aria-label="Search notes"
                placeholder="Search notes"
                enterKeyHint="search"
                value={query}
                style={styles.input}
                onChangeText={onChange}
                // Reading starts while the keyboard rises. The search itself reports any failure.
                onFocus={() => Promise.allSettled([search.prepare()])}
            />
            {query === '' ? (
                <IconButton icon="microphone-outline" label="Dictate" onPress={onDictate} />
            ) : (
                <IconButton icon="close" label="Clear search" tone="muted" onPress={() => onChange('')} />
            )}
            <IconButton icon="cog-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
        </View>
    );
}

const useStyles = themed((palette) => ({
    bar: {
        ...ROW,
        marginHorizontal: GUTTER,
        marginBottom: 12,
        paddingStart: 12,
        borderRadius: CORNER.control,
        backgroundColor: palette.card,
    },
    input: { flex: 1, paddingHorizontal: 8 },
}));
