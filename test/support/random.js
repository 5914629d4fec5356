/** A seeded source of choices. */
export function seeded(seed) {
    let state = Math.imul(seed + 1, 2654435761) || 1;
    const next = () => {
        state ^= state << 13;
        state ^= state >>> 17;
        state ^= state << 5;
        return (state >>> 0) / 2 ** 32;
    };
    const below = (limit) => Math.floor(next() * limit);
    return { below, chance: (probability) => next() < probability, pick: (items) => items[below(items.length)] };
}

/** fast-check's options. */
export const runs = (numRuns) => ({ seed: 20270107, numRuns });
