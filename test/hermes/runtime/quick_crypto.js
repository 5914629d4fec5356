// The C++ objects under react-native-quick-crypto, on the noble libraries. The library's own JavaScript runs above them.
import { gcm } from '@noble/ciphers/aes.js';
import { p256 } from '@noble/curves/nist.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { base64, base64urlnopad } from '@scure/base';
import { doNothing, wrapInPromise } from './stubs.js';

const TAG_LENGTH = 16;
const KEY_TYPES = ['secret', 'public', 'private'];
// The app's iteration count is too slow for an interpreter, so these keys differ from a phone's.
const MAX_PBKDF2_ITERATIONS = 100;

const toBytes = (arrayBuffer) => new Uint8Array(arrayBuffer);
const toArrayBuffer = (bytes) => bytes.slice().buffer;
const getPublicPoint = (scalar) => p256.getPublicKey(scalar, false);

export function fillRandom(array) {
    array.set(array.map(() => Math.random() * 2 ** 32));
    return array;
}

function createCipher({ isCipher, cipherKey, iv }) {
    let tag, additionalData;
    return {
        setAAD: (value) => (additionalData = toBytes(value)),
        setAuthTag: (value) => (tag = toBytes(value)),
        getAuthTag: () => toArrayBuffer(tag),
        update(data) {
            const cipher = gcm(toBytes(cipherKey), toBytes(iv), additionalData);
            if (!isCipher) return toArrayBuffer(cipher.decrypt(concatBytes(toBytes(data), tag)));
            const output = cipher.encrypt(toBytes(data));
            tag = output.slice(-TAG_LENGTH);
            return output.slice(0, -TAG_LENGTH).buffer;
        },
        final: () => new ArrayBuffer(0),
    };
}

/** Every encoding of an EC key is its bare scalar or point. */
function createKeyHandle() {
    let type, bytes;
    function init(typeIndex, data) {
        [type, bytes] = [KEY_TYPES[typeIndex], toBytes(data).slice()];
        return true;
    }
    return {
        init,
        initECRaw: (_curve, point) => init(KEY_TYPES.indexOf('public'), point),
        exportKey: () => toArrayBuffer(bytes),
        exportJwk() {
            if (type === 'private') return { d: base64urlnopad.encode(bytes) };
            return { x: base64urlnopad.encode(bytes.slice(1, 33)), y: base64urlnopad.encode(bytes.slice(33)) };
        },
        getSymmetricKeySize: () => bytes.length,
        getAsymmetricKeyType: () => 'ec',
        keyDetail: () => ({ namedCurve: 'prime256v1' }),
        checkEcKeyData: () =>
            type === 'private' ? p256.utils.isValidSecretKey(bytes) : p256.utils.isValidPublicKey(bytes),
    };
}

export const HYBRID_OBJECT_FACTORIES = {
    CipherFactory: () => ({ createCipher }),
    KeyObjectHandle: createKeyHandle,
    Pbkdf2: () => ({
        pbkdf2: wrapInPromise((password, salt, iterations, dkLen) => {
            const options = { c: Math.min(iterations, MAX_PBKDF2_ITERATIONS), dkLen };
            return toArrayBuffer(pbkdf2(sha256, toBytes(password), toBytes(salt), options));
        }),
    }),
    Hkdf: () => ({
        deriveKeySync: (_digest, key, salt, info, length) =>
            toArrayBuffer(hkdf(sha256, toBytes(key), toBytes(salt), toBytes(info), length)),
    }),
    Hash() {
        const hash = sha256.create();
        return {
            createHash: doNothing,
            update: (data) => hash.update(toBytes(data)),
            digest: () => toArrayBuffer(hash.digest()),
        };
    },
    EcKeyPair() {
        const scalar = p256.utils.randomSecretKey(fillRandom(new Uint8Array(48)));
        return {
            getPrivateKey: () => toArrayBuffer(scalar),
            getPublicKey: () => toArrayBuffer(getPublicPoint(scalar)),
        };
    },
    ECDH() {
        let scalar;
        return {
            setPrivateKey: (value) => (scalar = toBytes(value)),
            computeSecret: (point) => p256.getSharedSecret(scalar, toBytes(point)).slice(1).buffer,
        };
    },
    Utils: () => ({
        bufferToString: (arrayBuffer, encoding, start, end) =>
            new TextDecoder(encoding, { ignoreBOM: true }).decode(arrayBuffer.slice(start, end)),
    }),
};

export const quickBase64 = {
    base64FromArrayBuffer: (arrayBuffer) => base64.encode(toBytes(arrayBuffer)),
    // The native decoder takes both alphabets, with or without padding.
    base64ToArrayBuffer: (text) =>
        toArrayBuffer(base64urlnopad.decode(text.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', ''))),
};
