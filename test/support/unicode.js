/** Returns every code point of the planes that have characters, as strings. Surrogates are left out. */
export function listAllCharacters() {
    const characters = [];
    for (const [first, last] of [
        [0, 0xd7ff],
        [0xe000, 0x323ff],
        [0xe0000, 0xe0fff],
    ]) {
        for (let code = first; code <= last; code++) characters.push(String.fromCodePoint(code));
    }
    return characters;
}
