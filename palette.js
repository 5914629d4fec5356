const shared = { onButton: '#FFFFFF', dangerButton: '#D32F2F', scrim: 'rgba(0, 0, 0, 0.6)' };

export const PALETTES = {
    dark: {
        ...shared,
        scheme: 'dark',
        page: '#0A0A0A',
        card: '#1E1E1E',
        quiet: '#222222',
        ink: '#E0E0E0',
        heading: '#1A8CFF',
        muted: '#8C8C8C',
        accent: '#64B5F6',
        inverseAccent: '#0D5BB5',
        button: '#006CCC',
        danger: '#EF5350',
        outline: '#707070',
        rule: '#333333',
        match: '#17395C',
        added: '#12351C',
        removed: '#431717',
    },
    light: {
        ...shared,
        scheme: 'light',
        page: '#FAFAFA',
        card: '#E5E5E5',
        quiet: '#E5E5E5',
        ink: '#212121',
        heading: '#0D5BB5',
        muted: '#666666',
        accent: '#1565C0',
        inverseAccent: '#64B5F6',
        button: '#1565C0',
        danger: '#C91E1A',
        outline: '#7F7F7F',
        rule: '#CCCCCC',
        match: '#C4DFFB',
        added: '#D3F0D8',
        removed: '#FBDADA',
    },
};

export const GUTTER = 16;
export const TARGET = 48;
export const CORNER = { control: 8, group: 12, card: 16 };
export const COLUMN = { width: '100%', maxWidth: 760, alignSelf: 'center' };
export const ROW = { flexDirection: 'row', alignItems: 'center' };
export const MONO = 'JetBrainsMonoPlain';

export const TYPE = {
    header: { fontSize: 20, fontWeight: 'bold' },
    title: { fontSize: 16, fontWeight: 'bold' },
    body: { fontSize: 16, lineHeight: 22 },
    detail: { fontSize: 14, lineHeight: 20 },
    caption: { fontSize: 12 },
};
