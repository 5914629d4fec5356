import { StyleSheet, Text } from 'react-native';
import { usePalette } from '../contexts/palette_context.js';
import { TYPE } from '../palette.js';

/** The app's own words. `type` names one of TYPE, and `tone` a colour of the palette. */
export default function Label({ type = 'body', tone = 'ink', style, ...props }) {
    return <Text style={[styles[type], { color: usePalette()[tone] }, style]} {...props} />;
}

const styles = StyleSheet.create(TYPE);
