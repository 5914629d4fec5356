import { getRandomValues, randomUUID } from 'expo-crypto';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { bufferToString, subtle } from 'react-native-quick-crypto';

export const crypto = {
    subtle,
    // Not getRandomBytes, which falls back on Math.random in development.
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    randomId: randomUUID,
    toBase64: fromByteArray,
    fromBase64: toByteArray,
    // Native, and it keeps a leading U+FEFF. Expo's TextDecoder is written in JavaScript.
    decodeUtf8: (arrayBuffer) => bufferToString(arrayBuffer, 'utf8'),
};
