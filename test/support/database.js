import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { databaseUrl, explainNoDatabase, runSql } from '../../dev/postgres.js';
import { readConfig } from '../../server/config.js';
import { startServer } from '../../server/start.js';

const TABLES = ['notebooks', 'devices', 'records'];
const SETTINGS = { PORT: '0', CORS_ORIGIN: '*', SIGNUPS_PER_MINUTE: '1000000', MAX_NOTEBOOKS: '1000000' };

/** A throwaway database. */
export async function createDatabase() {
    const name = `bareleaf_test_${randomBytes(6).toString('hex')}`;
    const administer = (sql) => runSql(databaseUrl(), sql);
    await administer(`CREATE DATABASE ${name}`).catch((error) => {
        throw new Error(explainNoDatabase(error));
    });
    const url = databaseUrl(name);
    const sql = (text, values) => runSql(url, text, values);
    return {
        url,
        sql,
        drop: () => administer(`DROP DATABASE ${name} WITH (FORCE)`),
        /** Every row of every table, as JSON. */
        dump: () =>
            Promise.all(
                TABLES.map(
                    async (table) =>
                        (await sql(`SELECT coalesce(json_agg(t), '[]')::text AS rows FROM ${table} t`))[0].rows,
                ),
            ),
        restore(dump) {
            const refill = (table, index) =>
                `INSERT INTO ${table} OVERRIDING SYSTEM VALUE SELECT * FROM json_populate_recordset(NULL::${table}, $$${dump[index]}$$)`;
            return sql(['DELETE FROM notebooks', ...TABLES.map(refill)].join(';'));
        },
    };
}

/** The real server in this process, on a throwaway database. */
export async function startTestServer(environment) {
    const database = await createDatabase();
    const { url, stop } = await startServer(readConfig({ ...SETTINGS, DATABASE_URL: database.url, ...environment }));
    return { url, database, stop: () => stop().then(database.drop) };
}

/** A server as a process of its own. `end(signal)` resolves to its exit code. */
export async function spawnServer(environment, nodeArguments = ['server/index.js']) {
    const child = spawn(process.execPath, nodeArguments, {
        env: { ...process.env, ...SETTINGS, ...environment },
        stdio: ['ignore', 'pipe', 'pipe'],
    });
    const exited = once(child, 'exit');
    let output = '';
    const url = await new Promise((resolve, reject) => {
        const read = (chunk) => {
            const listening = /listening on (\S+)/.exec((output += chunk));
            if (listening) resolve(listening[1]);
        };
        child.stdout.on('data', read);
        child.stderr.on('data', read);
        child.on('close', () => reject(new Error(output)));
    });
    async function end(signal = 'SIGTERM') {
        child.kill(signal);
        return (await exited)[0];
    }
    return { url, pid: child.pid, end, output: () => output };
}
