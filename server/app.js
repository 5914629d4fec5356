import cors from 'cors';
import express from 'express';
import { rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { HttpError, toHttpError, unauthorised } from './errors.js';
import { LIMITS } from './limits.js';
import { noteHandlers } from './notes.js';
import { readSecret, readToken } from './requests.js';
import { hasLargeBody, TransferBudget } from './transfer_budget.js';

const MAX_SIGNUP_BYTES = 65_536;

export function createApp({ database, wakeups, config }) {
    const app = express();
    const budget = new TransferBudget();
    const notes = noteHandlers(database, wakeups, budget);
    const limitStrangers = rateLimit({
        windowMs: 60_000,
        limit: config.signupsPerMinute,
        message: new HttpError(429, 'rate-limited', 'Too many requests. Try again in a minute.').toJSON(),
        // Its checks of the set-up would log callers' addresses.
        validate: false,
    });
    const signup = [limitStrangers, express.json({ limit: MAX_SIGNUP_BYTES })];
    const json = [budget.trackUpload, express.json({ limit: LIMITS.requestBytes, inflate: false })];

    async function needsToken(request, response, next) {
        const token = readToken(request);
        // The query that does a call's work checks its token. Only a large body is worth a check beforehand.
        if (!token || (hasLargeBody(request) && !(await database.knows(token)))) throw unauthorised();
        response.locals.token = token;
        next();
    }

    const grant = (issue) => async (request, response) => {
        const token = await issue(readSecret(request));
        if (!token) throw new HttpError(404, 'no-notebook', 'There is no notebook for that secret.');
        response.status(201).json({ token });
    };

    app.set('trust proxy', config.trustProxy).disable('etag').disable('x-powered-by');
    app.use((request, response, next) => {
        response.setHeader('Cache-Control', 'no-store');
        next();
    });
    app.use(helmet.xContentTypeOptions());
    if (config.corsOrigin.length > 0)
        app.use(cors({ origin: config.corsOrigin, maxAge: 7200, exposedHeaders: ['Retry-After'] }));

    app.put('/notes/:id', needsToken, json, notes.put);
    app.get('/notes', needsToken, notes.pull);
    app.post('/notes/batch', needsToken, json, notes.batch);
    app.post(
        '/notebooks',
        signup,
        grant((secret) => database.createNotebook(secret, config.maxNotebooks)),
    );
    app.post(
        '/devices',
        signup,
        grant((secret) => database.addDevice(secret)),
    );
    app.delete('/notebook', needsToken, async (request, response) => {
        wakeups.announce(await database.erase(readToken(request)));
        response.status(204).end();
    });
    app.get('/health', async (request, response) => {
        await database.ping();
        response.json({ ok: true });
    });
    app.use(limitStrangers, () => {
        throw new HttpError(404, 'no-route', 'There is no such call.');
    });

    app.use(async (thrown, request, response, _next) => {
        if (response.headersSent || response.closed) return void response.destroy();
        let error = toHttpError(thrown);
        const { token } = response.locals;
        // A malformed call never reached the query that would have checked its token.
        if (error.status === 400 && token && !(await database.knows(token).catch(() => true))) error = unauthorised();
        const answer = () => response.status(error.status).json(error);
        if (error.status === 401) await limitStrangers(request, response, answer);
        else answer();
    });
    return app;
}
