/** Returns `enqueue(key, task)`. Tasks with the same key run one after another, whether or not they fail. */
export function createQueue() {
    const tails = new Map();
    return (key, task) => {
        const result = (tails.get(key) ?? Promise.resolve()).then(task);
        const release = () => tails.get(key) === tail && tails.delete(key);
        const tail = result.then(release, release);
        tails.set(key, tail);
        return result;
    };
}

/** Splits `items` into runs of at most `count` items, each closed once it weighs `weight` or more. */
export function* inBatches(items, { count, weight = Infinity, weigh = () => 0 }) {
    let batch = [];
    let total = 0;
    for (const item of items) {
        batch.push(item);
        total += weigh(item);
        if (batch.length >= count || total >= weight) {
            yield batch;
            [batch, total] = [[], 0];
        }
    }
    if (batch.length > 0) yield batch;
}
