import { once } from 'node:events';
import express from 'express';

/** Serves the web build on a free loopback port. */
export async function serveWebBuild() {
    const server = express().use(express.static('dist/web')).listen(0, '127.0.0.1');
    await once(server, 'listening');
    return { url: `http://127.0.0.1:${server.address().port}`, stop: () => server.close().closeAllConnections() };
}
