import { once } from 'node:events';
import { createServer } from 'node:http';
import { createApp } from './app.js';
import { Database } from './database.js';
import { Wakeups } from './wakeups.js';

const MIGRATE_RETRY_MS = 1000;
const GRACE_MS = 10_000;
// The largest payload takes 13 minutes at 32 kbit/s. Node's default would end the request after 5.
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 5 * 60_000;

/** Migrates and serves. Until PostgreSQL can be reached it answers 503 and keeps trying. Gives `{ url, stop }`. */
export async function startServer(config) {
    const database = new Database(config.databaseUrl);
    const wakeups = new Wakeups(config.databaseUrl);
    const server = createServer(
        { keepAliveTimeout: 65_000, requestTimeout: REQUEST_TIMEOUT_MS },
        createApp({ database, wakeups, config }),
    ).setTimeout(SOCKET_IDLE_TIMEOUT_MS);
    let retryTimer = null;
    let lastTrouble = null;
    // Node doesn't count a connection that has sent nothing yet as idle, and would wait for it.
    let underWay = 0;
    const finished = () => underWay--;
    server.on('request', (request, response) => {
        underWay++;
        response.on('close', finished);
    });

    async function migrate() {
        try {
            await database.migrate();
        } catch (error) {
            const trouble = error.message || error.code;
            if (trouble !== lastTrouble) console.error(`Waiting for the database: ${trouble}`);
            lastTrouble = trouble;
            if (!wakeups.closed) retryTimer = setTimeout(migrate, MIGRATE_RETRY_MS);
        }
    }

    /** Answers the waiting pulls, lets other requests finish, then lets go of the database. */
    async function stop() {
        clearTimeout(retryTimer);
        const closed = new Promise((resolve) => server.close(resolve));
        const sweeper = setInterval(() => underWay === 0 && server.closeAllConnections(), 20);
        const deadline = setTimeout(() => server.closeAllConnections(), GRACE_MS);
        await Promise.all([wakeups.close(), closed]);
        clearInterval(sweeper);
        clearTimeout(deadline);
        await database.close();
    }

    await Promise.all([migrate(), wakeups.listen()]);
    await once(server.listen({ port: config.port, host: config.host, backlog: 4096 }), 'listening');
    const { address, family, port } = server.address();
    return { url: `http://${family === 'IPv6' ? `[${address}]` : address}:${port}`, stop };
}
