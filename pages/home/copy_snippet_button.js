import { StyleSheet } from 'react-native';
import IconButton from '../../components/icon_button.js';
import { useCopy } from '../../components/use_copy.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { useServices } from '../../contexts/services_context.js';
import { snippetText } from '../../core/kinds/snippet.js';

export default function CopySnippetButton({ card, actions }) {
    const { sessions } = useServices();
    const { attempt } = useOverlays();
    const copy = useCopy();

    async function copySnippet() {
        const unlocked = await actions.unlock(card);
        if (!unlocked) return;
        const { note, text } = await sessions.read(card.id, unlocked.lock);
        await copy(snippetText(text, note.flags));
    }

    return (
        <IconButton
            icon="content-copy"
            label="Copy snippet"
            tone="accent"
            style={styles.button}
            onPress={() => attempt(copySnippet)}
        />
    );
}

const styles = StyleSheet.create({
    button: { marginTop: 4, marginEnd: 4, marginStart: -12 },
});
