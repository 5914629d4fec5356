import { Text, View } from 'react-native';
import Icon from '../../components/icon.js';
import Label from '../../components/label.js';
import ProgressBar from '../../components/progress_bar.js';
import { themed } from '../../contexts/palette_context.js';
import { describeProgress } from '../../core/kinds/checklist.js';
import { MONO, ROW } from '../../palette.js';

/** A compact row has its `detail` at the end of its last line. */
export default function NoteRowContent({ summary, title, detail, kindIcon, match, isCompact }) {
    const styles = useStyles();
    const { pinned, readOnly, isLocked, progress } = summary;
    const matchedLine = match?.line && (
        <>
            {match.line.slice(0, match.start)}
            <Text testID="search-match" style={styles.match}>
                {match.line.slice(match.start, match.end)}
            </Text>
            {match.line.slice(match.end)}
        </>
    );
    const preview = (!match?.isInTitle && matchedLine) || summary.preview;
    // A second line keeps the match in view.
    const lineCount = isCompact && preview && !matchedLine ? 1 : 2;
    const compactDetail = (
        <Label type="caption" tone="muted" style={styles.compactDetail}>
            {detail}
        </Label>
    );

    return (
        <>
            <View style={styles.line}>
                <View style={styles.titleAndLock}>
                    <Label type="title" tone="heading" numberOfLines={lineCount} style={styles.fill}>
                        {(match?.isInTitle && matchedLine) || title}
                    </Label>
                    {isLocked && <Icon name="lock" label="Locked" tone="muted" size={18} />}
                </View>
                {pinned && <Icon name="pin" label="Pinned" tone="accent" size={18} />}
                {readOnly && <Icon name="pencil-off-outline" label="Read-only" tone="muted" size={18} />}
                {isCompact && !preview && compactDetail}
            </View>
            {Boolean(preview) && (
                <View style={styles.line}>
                    <Label type="detail" numberOfLines={lineCount} style={styles.preview}>
                        {preview}
                    </Label>
                    {isCompact && compactDetail}
                </View>
            )}
            {progress && <ProgressBar {...progress} label={describeProgress(progress)} />}
            {!isCompact && (
                <View style={styles.line}>
                    <Icon name={kindIcon} tone="muted" size={16} />
                    <Label type="detail" tone="muted" style={styles.fill}>
                        {detail}
                    </Label>
                </View>
            )}
        </>
    );
}

const useStyles = themed((palette) => ({
    line: { ...ROW, gap: 6 },
    // The lock is drawn before the title, but a screen reader speaks the title first.
    titleAndLock: { flex: 1, flexDirection: 'row-reverse', alignItems: 'center', gap: 8 },
    fill: { flex: 1 },
    compactDetail: { maxWidth: '50%' },
    preview: { flex: 1, fontFamily: MONO },
    match: { color: palette.ink, backgroundColor: palette.match },
}));
