import { userInfo } from 'node:os';
import pg from 'pg';

/** The address of a database on the PostgreSQL that DATABASE_URL names, or else on this machine's. */
export function databaseUrl(name) {
    const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
    const url = new URL(
        process.env.DATABASE_URL || `postgres://${user}@127.0.0.1:${process.env.PGPORT ?? 5432}/postgres`,
    );
    if (name) url.pathname = `/${name}`;
    return url.href;
}

export async function runSql(url, text, values) {
    const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 3000 });
    await client.connect();
    try {
        return (await client.query(text, values)).rows;
    } finally {
        await client.end();
    }
}

export const explainNoDatabase = (error) =>
    `PostgreSQL is not in reach (${error.message || error.code}). Start it, or set DATABASE_URL, such as ` +
    'postgres://user:password@localhost:5432/bareleaf';
