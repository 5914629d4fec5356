// A browser has no keychain. These keep the phone's rules for names and sizes, and protect nothing.
const LONGEST_SECRET = 2048;

function keyFor(name) {
    if (!/^[\w.-]+$/.test(name)) throw new Error('Secure storage does not take this name');
    return `secure.${name}`;
}

export const secrets = {
    read: async (name) => localStorage.getItem(keyFor(name)),
    async write(name, value) {
        if (value.length > LONGEST_SECRET) throw new Error('Too long for secure storage');
        localStorage.setItem(keyFor(name), value);
    },
    remove: async (name) => localStorage.removeItem(keyFor(name)),
};

/** Every prompt succeeds, unless `mode` is 'none', 'cancelled' or 'changed'. */
export const createBiometrics = (mode) => ({
    isAvailable: async () => mode !== 'none',
    confirm: async () => mode !== 'cancelled',
    keep: secrets.write,
    async recall(name) {
        if (mode === 'cancelled') throw new Error('The prompt was cancelled');
        return mode === 'changed' ? null : secrets.read(name);
    },
    forget: secrets.remove,
});
