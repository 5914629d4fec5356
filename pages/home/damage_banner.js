import { useState } from 'react';
import Banner from '../../components/banner.js';
import { useServices } from '../../contexts/services_context.js';
import { plural } from '../../core/text/plural.js';

export default function DamageBanner() {
    const { store } = useServices();
    const [count, setCount] = useState(() => store.damagedEntries);
    if (count === 0) return null;
    return (
        <Banner
            icon="alert-circle-outline"
            tone="danger"
            message={`${plural(count, 'stored entry is', 'stored entries are')} damaged.`}
            detail="Nothing was deleted, and every note that could be read is listed."
            actions={[{ title: 'Dismiss', run: () => setCount(0) }]}
        />
    );
}
