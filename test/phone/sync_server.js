// Run with child_process.fork, outside Jest's module system. Sends its URL, and stops when the parent disconnects.
import { startTestServer } from '../support/database.js';

const server = await startTestServer();
process.send(server.url);
process.once('disconnect', server.stop);
