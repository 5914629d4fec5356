import { Platform, Share } from 'react-native';
import { files } from './files.js';

// Android's chooser carries the text more than once through the same megabyte.
const ANDROID_LONGEST = 80_000;

/** Opens the share sheet on a plain string. Gives `{ asFile }`, true where it had to go as a text file. */
export async function shareText(text) {
    const asFile = Platform.OS === 'android' && text.length > ANDROID_LONGEST;
    if (asFile) {
        const file = files.create('note.txt');
        file.append(text);
        await file.share();
    } else {
        await Share.share({ message: text });
    }
    return { asFile };
}
