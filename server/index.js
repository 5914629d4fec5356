import { readConfig } from './config.js';
import { startServer } from './start.js';

try {
    const server = await startServer(readConfig(process.env));
    let stopping = null;
    for (const signal of ['SIGTERM', 'SIGINT']) process.on(signal, () => (stopping ??= server.stop()));
    console.log(`Bareleaf sync is listening on ${server.url}`);
} catch (error) {
    console.error(error.message);
    process.exit(1);
}
