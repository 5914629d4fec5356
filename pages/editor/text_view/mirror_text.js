import { StyleSheet, Text } from 'react-native';

/** Invisible text that wraps as a field with the same `style` does, to measure or highlight part of that field. */
export default function MirrorText({ style, ...props }) {
    return <Text {...props} aria-hidden textBreakStrategy="simple" style={[style, styles.text]} />;
}

const styles = StyleSheet.create({
    text: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: -1, color: 'transparent', pointerEvents: 'none' },
});
