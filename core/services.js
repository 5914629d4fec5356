import { Diagnostics } from './diagnostics.js';
import { SessionRegistry } from './editor/session_registry.js';
import { Versions } from './history/versions.js';
import { BiometricKeys } from './lock/biometric_keys.js';
import { Locks } from './lock/locks.js';
import { UnlockThrottle } from './lock/unlock_throttle.js';
import { Backup } from './notes/backup.js';
import { Conflicts } from './notes/conflicts.js';
import { DamagedNotes } from './notes/damaged_notes.js';
import { DeletedNotes } from './notes/deleted_notes.js';
import { JournalLock } from './notes/journal_lock.js';
import { Maintenance } from './notes/maintenance.js';
import { Notebook } from './notes/notebook.js';
import { NotebookLoader } from './notes/notebook_loader.js';
import { Search } from './notes/search.js';
import { StoreMigration } from './storage/migrations/migrations.js';
import { openPreferences } from './storage/preferences.js';
import { RecordStore } from './storage/record_store.js';
import { SettingsStore } from './storage/settings_store.js';
import { ChangeTracker } from './sync/change_tracker.js';
import { Engine } from './sync/engine.js';
import { Membership } from './sync/membership.js';
import { NoteMerger } from './sync/note_merger.js';
import { Sync } from './sync/sync.js';
import { createHttpCloud } from './sync/transport.js';

/**
 * Opens the notebook on a device's adapters, and returns those adapters with every service built on them.
 * Each constructor names the dependencies that it takes, all of which are created above it.
 */
export async function startServices(device, cloud = createHttpCloud(device)) {
    const services = { diagnostics: new Diagnostics(device.clock), ...device, cloud };
    services.store = new RecordStore(services);
    services.migration = new StoreMigration(services);
    await services.migration.run();
    services.settings = await SettingsStore.open(services);
    services.preferences = openPreferences(services.settings);

    services.changeTracker = new ChangeTracker(services);
    services.merger = new NoteMerger(services);
    services.notebook = new Notebook(services);
    services.loader = new NotebookLoader(services);
    await services.loader.loadFirstRows();

    services.membership = new Membership(services);
    services.versions = new Versions(services);
    services.conflicts = new Conflicts(services);
    services.damagedNotes = new DamagedNotes(services);
    services.deletedNotes = new DeletedNotes({ ...services, isSyncMember: () => services.membership.hasJoined });
    services.throttle = new UnlockThrottle(services);
    services.biometricKeys = new BiometricKeys(services);
    services.locks = new Locks({
        ...services,
        onUnlock: (transaction) => services.merger.combineIfEnabled(transaction),
        onLockRemoved: (transaction) => services.journalLock.lockEntry(transaction),
    });
    services.journalLock = new JournalLock(services);
    services.search = new Search(services);
    services.sessions = new SessionRegistry(services);
    services.backup = new Backup({ ...services, saveOpenNotes: () => services.sessions.saveAll() });
    services.maintenance = new Maintenance(services);
    services.engine = new Engine(services);
    services.sync = new Sync({ ...services, afterPull: () => services.maintenance.runAfterPull() });

    services.sync.refresh();
    return services;
}
