// Stand-ins that are one browser call each.
import { base64 } from '@scure/base';

export const crypto = {
    subtle: window.crypto.subtle,
    randomBytes: (count) => window.crypto.getRandomValues(new Uint8Array(count)),
    randomId: () => window.crypto.randomUUID(),
    toBase64: base64.encode,
    fromBase64: base64.decode,
    decodeUtf8: (arrayBuffer) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(arrayBuffer),
};

export const clipboard = {
    copy: (text) => navigator.clipboard.writeText(text),
    read: () => navigator.clipboard.readText(),
};

const fileUrls = [];

/** Sharing a file downloads it. */
export const files = {
    create(name) {
        const pieces = [];
        return {
            append: (text) => pieces.push(text),
            async share() {
                fileUrls.push(URL.createObjectURL(new Blob(pieces)));
                Object.assign(document.createElement('a'), { href: fileUrls.at(-1), download: name }).click();
            },
        };
    },
    clear: async () => fileUrls.splice(0).forEach((url) => URL.revokeObjectURL(url)),
};

export async function shareText(text) {
    const file = files.create('note.txt');
    file.append(text);
    await file.share();
    return { asFile: false };
}

export const network = {
    watch(onChange) {
        const listening = new AbortController();
        for (const type of ['online', 'offline'])
            window.addEventListener(type, () => onChange(), { signal: listening.signal });
        return () => listening.abort();
    },
};

/** A browser has no app switcher, so this only marks the page. */
export const screenGuard = {
    raise: async () => document.body.toggleAttribute('data-guarded', true),
    lower: async () => document.body.toggleAttribute('data-guarded', false),
};

export const system = {
    vibrate: () => navigator.vibrate?.(150),
    openSettings: async () => window.alert('On a phone this opens Bareleaf’s page in the system settings.'),
    setScheme: (scheme) => document.documentElement.style.setProperty('color-scheme', scheme ?? 'light dark'),
};
