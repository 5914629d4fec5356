import { UserFacingError } from '../errors.js';

const PRIVATE_IPV4 = /^(?:(?:127|10)\.\d+|192\.168|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/;
const PRIVATE_NAME = /^localhost$|\.(?:localhost|local)$|^\[(?:::1|f[cd][0-9a-f]{2}:.*)\]$/;

const isNearby = ({ hostname }) => PRIVATE_IPV4.test(hostname) || PRIVATE_NAME.test(hostname.toLowerCase());

function parse(text) {
    try {
        return new URL(text);
    } catch {
        return null;
    }
}

/** A server address as people type it, made exact. With no scheme it is https, or http on a private network. */
export function readAddress(typed) {
    const text = typed
        .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
        .trim()
        .replace(/ ?([.:/]) ?/g, '$1');
    if (text === '') throw new UserFacingError('address', 'Enter your sync server’s address.');
    const hasScheme = text.includes('://');
    let url = parse(hasScheme ? text : `https://${text}`);
    if (url && !hasScheme && isNearby(url)) url = parse(`http://${text}`);
    if (!url || /\s/.test(text) || !/^https?:$/.test(url.protocol) || url.username || url.search || url.hash) {
        throw new UserFacingError('address', 'That isn’t a server address. One looks like https://notes.example.com');
    }
    if (url.protocol === 'http:' && !isNearby(url)) {
        throw new UserFacingError(
            'address',
            'Use an https address. Plain http is only for this device or a private network.',
        );
    }
    return url.origin + url.pathname.replace(/\/{1,9}$/, '');
}
