import { useEffect, useState } from 'react';

/** Returns `{ value }` or `{ error }` once the memoised `load` has settled, and `{}` until then. */
export function useAsyncResult(load) {
    const [result, setResult] = useState({});
    useEffect(() => {
        let isCurrent = true;
        load().then(
            (value) => isCurrent && setResult({ load, value }),
            (error) => isCurrent && setResult({ load, error }),
        );
        return () => void (isCurrent = false);
    }, [load]);
    return result.load === load ? result : {};
}
