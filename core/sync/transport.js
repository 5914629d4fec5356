import { BandwidthEstimator } from './bandwidth.js';
import { requestJson } from './http.js';
import { Token } from './http_schemas.js';
import { MAX_INLINE_BYTES, PageReader } from './page_reader.js';
import { UploadQueue } from './upload_queue.js';

const INITIAL_UPLOAD_WINDOW_BYTES = 524_288;
// A download reports its progress, so a full page is safe on a link of unknown bandwidth.
const INITIAL_DOWNLOAD_WINDOW_BYTES = 4_194_304;

/** `{ pull, push }` for one token. `seen` is the highest revision received under it, and `signal` aborts its requests. */
function createConnection(network, bandwidths, { address, token, seen, signal: connectionSignal }) {
    /** By note id: a promise of the revision that its latest large upload received, or of 0 if it received none. */
    const uploadedRevisions = new Map();

    function recordRevision(revision) {
        if (Number.isSafeInteger(revision)) seen = Math.max(seen, revision);
    }

    async function request(path, { query, signal = connectionSignal, ...options }) {
        const url = `${address}${path}?${new URLSearchParams({ ...query, seen })}`;
        const body = await requestJson(network, url, { ...options, token, signal });
        recordRevision(body.revision);
        return body;
    }

    /** A waiting pull can list an upload before its own response arrives. Each upload is skipped only once. */
    async function isOwnUpload({ id, revision }) {
        const upload = uploadedRevisions.get(id);
        const uploadedRevision = (await upload) ?? 0;
        if (revision >= uploadedRevision && uploadedRevisions.get(id) === upload) uploadedRevisions.delete(id);
        return revision <= uploadedRevision;
    }

    const uploads = new UploadQueue(request, bandwidths.upload);
    const pages = new PageReader(request, bandwidths.download, isOwnUpload);
    return {
        pull: (since, options) => pages.pull(since, options),
        async push({ id, deleted, payload }, baseRevision) {
            const upload = uploads.push({ id, baseRevision, deleted, payload });
            if (payload.length > MAX_INLINE_BYTES) {
                uploadedRevisions.set(
                    id,
                    upload.then(
                        ({ revision = 0 }) => revision,
                        () => 0,
                    ),
                );
            }
            const outcome = await upload;
            recordRevision(outcome.revision ?? outcome.record?.revision);
            return outcome;
        },
    };
}

/** The sync server over HTTP. */
export function createHttpCloud({ fetch, clock, crypto }) {
    const network = { fetch, clock, crypto };
    const bandwidths = {
        upload: new BandwidthEstimator(clock, INITIAL_UPLOAD_WINDOW_BYTES),
        download: new BandwidthEstimator(clock, INITIAL_DOWNLOAD_WINDOW_BYTES),
    };
    const requestToken = async (url, secret) =>
        (await requestJson(network, url, { method: 'POST', body: { secret }, schema: Token })).token;
    return {
        createNotebook: (address, secret) => requestToken(`${address}/notebooks`, secret),
        addDevice: (address, secret) => requestToken(`${address}/devices`, secret),
        erase: (address, token) => requestJson(network, `${address}/notebook`, { method: 'DELETE', token }),
        connect: (address, token, { seen, signal }) =>
            createConnection(network, bandwidths, { address, token, seen, signal }),
    };
}
