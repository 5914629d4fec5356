import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useOverlays } from '../contexts/overlay_context.js';
import { themed } from '../contexts/palette_context.js';
import { useIsForeground, useServices, useWritingStyle } from '../contexts/services_context.js';
import { startDictation } from '../core/editor/dictation.js';
import { getUserMessage } from '../core/errors.js';
import { CORNER, ROW } from '../palette.js';
import Announcement from './announcement.js';
import Button from './button.js';
import ConfirmDialog from './confirm_dialog.js';
import Icon from './icon.js';
import Label from './label.js';
import Sheet from './sheet.js';
import { useCopy } from './use_copy.js';

const PROBLEMS = {
    denied: 'Dictation needs microphone and speech access',
    unavailable:
        'On-device dictation isn’t available for this phone or its language. Bareleaf never sends audio to a service.',
    'no-model': 'This phone needs its offline speech model first. Try again once that has downloaded.',
    interrupted: 'Dictation was interrupted.',
};

/** Listens until it is stopped or interrupted, then passes any words to `onWords`, once. Only Cancel discards them. */
export default function DictationSheet({ onWords, onClose }) {
    const styles = useStyles();
    const services = useServices();
    const { notify, attempt } = useOverlays();
    const copy = useCopy();
    const writing = useWritingStyle();
    const isForeground = useIsForeground();
    const [transcript, setTranscript] = useState('');
    const [failure, setFailure] = useState(null);
    const [isConfirmingDiscard, setConfirmingDiscard] = useState(false);
    const dictation = useRef(null);
    const scroller = useRef(null);

    const finish = useEffectEvent(({ text, problem }) => {
        if (problem && !text) return setFailure(PROBLEMS[problem]);
        try {
            if (text) onWords(text);
            if (problem) notify('Dictation was interrupted. Your words so far are kept.');
            onClose();
        } catch (error) {
            services.diagnostics.recordError('dictation.insert', error);
            setFailure(getUserMessage(error));
        }
    });

    useEffect(() => {
        dictation.current = startDictation(services, { onText: setTranscript, onEnd: (outcome) => finish(outcome) });
        return dictation.current.end;
    }, [services]);

    // The permission prompt also takes the app out of the front, but before any word is heard.
    useEffect(() => {
        if (!isForeground && transcript) dictation.current.end();
    }, [isForeground, transcript]);

    function discard() {
        dictation.current.discard();
        onClose();
    }

    if (isConfirmingDiscard) {
        return (
            <ConfirmDialog
                title="Discard these words?"
                message="What you dictated won’t be kept."
                verb="Discard"
                onClose={(isConfirmed) => (isConfirmed ? discard() : setConfirmingDiscard(false))}
            />
        );
    }

    return (
        <Sheet title="Dictation" onDismiss={() => (transcript ? setConfirmingDiscard(true) : discard())}>
            <View style={styles.status}>
                <Icon name={failure ? 'microphone-off' : 'microphone'} tone={failure ? 'danger' : 'accent'} />
                <Announcement
                    message={failure ?? 'Listening, on this device only'}
                    type="body"
                    tone="ink"
                    style={styles.words}
                />
            </View>
            {(!failure || transcript !== '') && (
                <ScrollView
                    ref={scroller}
                    style={styles.transcript}
                    onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
                >
                    <Label tone={transcript ? 'ink' : 'muted'} style={[writing, styles.spoken]}>
                        {transcript || 'Start speaking…'}
                    </Label>
                </ScrollView>
            )}
            {!failure && <Button title="Stop" icon="stop" onPress={() => dictation.current.stop()} />}
            {failure === PROBLEMS.denied && (
                <Button title="Open Settings" onPress={() => attempt(services.system.openSettings)} />
            )}
            {failure && transcript !== '' && <Button title="Copy" onPress={() => copy(transcript)} />}
        </Sheet>
    );
}

const useStyles = themed((palette) => ({
    status: { ...ROW, gap: 12 },
    words: { flex: 1 },
    transcript: { height: 160, borderWidth: 1, borderRadius: CORNER.control, borderColor: palette.outline },
    spoken: { padding: 12 },
}));
