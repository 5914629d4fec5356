import { SessionRegistry } from './editor/session_registry.js';
import { Diagnostics } from './diagnostics.js';
import { Backup } from './notebook/backup.js';
import { Locks } from './notebook/locks.js';
import { Notebook } from './notebook/notebook.js';
import { openPreferences } from './storage/preferences.js';
import { Search } from './notes/search.js';
import { Store } from './notebook/store.js';
import { Versions } from './notebook/versions.js';
import { Sync } from './sync/sync.js';
import { createHttpCloud } from './sync/transport.js';

/** Opens the notebook on a device's adapters, and returns those adapters with everything built on them. */
export async function startServices(device, cloud = createHttpCloud(device)) {
    const store = await Store.open(device.storage, device.clock);
    const services = {
        diagnostics: new Diagnostics(device.clock),
        ...device,
        cloud,
        store,
        preferences: openPreferences(store),
    };
    services.notebook = new Notebook(services);
    services.versions = new Versions(services);
    services.locks = new Locks(services);
    services.search = new Search(services);
    services.backup = new Backup(services);
    services.sessions = new SessionRegistry(services);
    services.sync = new Sync({ ...services, busyFor: services.sessions.busyFor });

    const { notebook, versions, sync } = services;
    notebook.subscribe(({ card, earlier }) => card.local.unswept && !earlier?.local.unswept && versions.sweepAll());
    store.subscribe(() => !store.failing && versions.sweepAll());
    versions.sweepAll();
    sync.refresh();
    return services;
}
