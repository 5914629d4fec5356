/** Returns the value in a JSON text, or undefined if the text is malformed. */
export function parseJson(json) {
    try {
        return JSON.parse(json);
    } catch {
        return undefined;
    }
}
