import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { PALETTES } from '../palette.js';

export const PaletteContext = createContext(PALETTES.dark);

export const usePalette = () => use(PaletteContext);

/** Turns a function from palette to styles into a hook. Each palette's styles are made once, when first used. */
export function themed(describe) {
    const sheets = {};
    return function useStyles() {
        return sheetFor(usePalette());
    };

    function sheetFor(palette) {
        return (sheets[palette.scheme] ??= StyleSheet.create(describe(palette)));
    }
}
