import { getRandomValues, randomUUID } from 'expo-crypto';
import { fromByteArray, toByteArray } from 'react-native-quick-base64';
import { subtle } from 'react-native-quick-crypto';

export const crypto = {
    subtle,
    // Not getRandomBytes, which falls back on Math.random in development.
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    randomId: randomUUID,
    toBase64: fromByteArray,
    fromBase64: toByteArray,
};
