// `npm run dev`: the app in a browser, and the sync server beside it.
import concurrently from 'concurrently';
import { databaseUrl, explainNoDatabase, runSql } from './postgres.js';

const APP_PORT = 8081;
const SYNC_PORT = process.env.PORT ?? '8787';
const DEV_DATABASE = 'bareleaf_dev';

async function findDatabase() {
    const found = await runSql(databaseUrl(), 'SELECT FROM pg_database WHERE datname = $1', [DEV_DATABASE]);
    if (process.env.DATABASE_URL) return databaseUrl();
    if (found.length === 0) await runSql(databaseUrl(), `CREATE DATABASE ${DEV_DATABASE}`);
    return databaseUrl(DEV_DATABASE);
}

const DATABASE_URL = await findDatabase().catch((error) => {
    console.warn(`${explainNoDatabase(error)}\nThe app will run without sync.`);
});

const app = {
    name: 'app',
    command: `npm run --silent expo -- start dev --web --localhost --port ${APP_PORT}`,
    env: { BROWSER: 'none', EXPO_PUBLIC_SYNC_URL: DATABASE_URL ? `http://127.0.0.1:${SYNC_PORT}` : '', ...process.env },
};
const server = {
    name: 'sync',
    command: 'node server/index.js',
    env: {
        DATABASE_URL,
        HOST: '127.0.0.1',
        PORT: SYNC_PORT,
        CORS_ORIGIN: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    },
};

console.log(`Bareleaf: http://localhost:${APP_PORT} (add /?demo for demo notes)`);
await concurrently(DATABASE_URL ? [app, server] : [app]).result.catch(() => (process.exitCode = 1));
