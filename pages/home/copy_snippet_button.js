import IconButton from '../../components/icon_button.js';
import { useCopy } from '../../components/use_copy.js';
import { useOverlays } from '../../contexts/overlay_context.js';
import { themed } from '../../contexts/palette_context.js';
import { useServices } from '../../contexts/services_context.js';
import { requireSnippetText } from '../../core/kinds/snippet.js';
import { TARGET } from '../../palette.js';

/** It stands at the start of its row, where the round button never covers it. */
export default function CopySnippetButton({ summary, actions }) {
    const styles = useStyles();
    const { sessions } = useServices();
    const { attempt } = useOverlays();
    const copy = useCopy();

    async function copySnippet() {
        const unlocked = await actions.unlock(summary);
        if (!unlocked) return;
        const { note, text } = await sessions.read(summary.id, unlocked.unlockedKeys);
        await copy(requireSnippetText(text, note.flags));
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

const useStyles = themed((palette) => ({
    button: { width: 56, height: 'auto', minHeight: TARGET, borderEndWidth: 1, borderEndColor: palette.page },
}));
