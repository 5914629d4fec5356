import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const TYPES = {
    json: { mimeType: 'application/json', UTI: 'public.json' },
    txt: { mimeType: 'text/plain', UTI: 'public.plain-text' },
};

const outbox = () => new Directory(Paths.cache, 'outbox');

/** Files on their way to the share sheet. A cancelled share looks like a finished one, so they stay until `clear`. */
export const files = {
    create(name) {
        outbox().create({ idempotent: true });
        const file = new File(outbox(), name);
        file.create({ overwrite: true });
        return {
            append: (text) => file.write(text, { append: true }),
            share: () => shareAsync(file.uri, TYPES[name.split('.').pop()]),
        };
    },
    async clear() {
        if (outbox().exists) outbox().delete();
    },
};
