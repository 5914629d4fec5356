import { Diagnostics } from './diagnostics.js';
import { Observable } from './observable.js';
import { startServices } from './services.js';

/**
 * Starts the services at most once. The entry point creates one Launcher per process, because Android can recreate its
 * Activity and mount the app again, and two sets of services on one database would overwrite each other's notes.
 */
export class Launcher extends Observable {
    /** `{ migrationProgress? }` while starting, then `{ services }` or `{ error }`. */
    state = {};
    #isStarted = false;

    constructor(adapters) {
        super();
        this.device = {
            ...adapters,
            diagnostics: new Diagnostics(adapters.clock),
            onMigrationProgress: (migrationProgress) => this.#setState({ ...this.state, migrationProgress }),
        };
    }

    /** Does nothing unless this is the first call, or the previous attempt failed. */
    async start() {
        if (this.#isStarted) return;
        this.#isStarted = true;
        this.#setState({});
        try {
            this.#setState({ services: await startServices(this.device) });
        } catch (error) {
            this.device.diagnostics.recordError('launch', error);
            this.#isStarted = false;
            this.#setState({ error });
        }
    }

    #setState(state) {
        this.state = state;
        this.emit();
    }
}
