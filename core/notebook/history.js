// One note's versions. A version is `{ n, savedAt, reason, size, line, body }`, in one of three forms:
//   clear        `line` and `body` are strings
//   addressed    they are boxes, sealed to the history key in `address`
//   as it came   `body` is a locked note's own box, and `keys` holds its salt
// An addressed version has `keys` too where the note itself no longer carries the key that opens it.
// A merge base is a version with the reason 'base', which is never listed.
import * as v from 'valibot';
import { openBox, sealBox } from '../lock/cipher.js';
import { createEnvelope, envelopeKey } from '../lock/history_keys.js';
import { measure } from '../text/measure.js';
import { titleOf } from '../text/title.js';
import { LONGEST_PACKED, parseJson } from './layout.js';
import { Address, Box, isLocked, isTime, Keys, keysOf } from './note.js';

export const TIMED = 'autosave-interval';
export const VERSION_INTERVAL_MS = 5 * 60_000;
const TAG_BYTES = 16;

const Text = v.union([v.string(), Box]);
const Stored = v.object({
    next: v.number(),
    base: v.optional(v.number()),
    versions: v.array(
        v.object({
            n: v.number(),
            savedAt: v.custom(isTime),
            reason: v.string(),
            size: v.number(),
            ...v.partial(v.object({ line: Text, body: Text, address: Address, keys: Keys })).entries,
        }),
    ),
});

const bodyName = (version) => `version-${version.n}`;

/** Whether a version can be read with no password. */
export const isExposed = ({ address, keys }) => (keys ? !isLocked(keys) : !address);

export class History {
    /** The parts that have changed, for the store. */
    changedParts = {};
    #context;
    #id;
    #stored;

    /** A list that can't be read is set aside as it is, so that the note can still be saved. */
    static async load(context, id) {
        const names = context.store.partNames(id);
        const json = names.includes('history') ? await context.store.read(id, 'history') : null;
        const stored = json && parseJson(json);
        if (stored && v.is(Stored, stored)) return new History(context, id, stored);
        const next = 1 + Math.max(0, ...names.map((name) => Number(name.split('-')[1]) || 0));
        const history = new History(context, id, { next, versions: [] });
        if (json !== null) history.changedParts = { damaged: json ?? '', history: null };
        return history;
    }

    constructor(context, id, stored) {
        this.#context = context;
        this.#id = id;
        this.#stored = stored;
    }

    /** Oldest first, merge bases included. */
    get all() {
        return this.#stored.versions;
    }

    get listed() {
        return this.all.filter((version) => version.reason !== 'base');
    }

    find(n) {
        return this.all.find((version) => version.n === n);
    }

    /**
     * Saves a content as a version, sealed to `sealTo` if that is given, and returns the version that holds it.
     * `ring` is the open lock or the note's clear keys, with which a repeat of the newest version is known.
     */
    async add(content, reason, { sealTo, ring }) {
        if (content.deleted || content.body === '') return null;
        const savedAt = this.#context.clock.now();
        const isRecent = (version) =>
            version.reason === TIMED && Math.abs(savedAt - version.savedAt) < VERSION_INTERVAL_MS;
        if (reason === TIMED && this.all.some(isRecent)) return null;

        const size = isLocked(content)
            ? Math.floor((content.cipher.replace(/==?$/, '').length * 3) / 4) - TAG_BYTES
            : measure(content.body).bytes;
        const newest = this.listed.at(-1);
        if (reason !== 'base' && newest?.size === size && (await this.#holds(newest, content, ring))) return newest;

        const version = { n: this.#stored.next++, savedAt, reason, size };
        this.all.push(version);
        if (isLocked(content)) {
            Object.assign(version, { address: content.address, keys: keysOf(content) });
            this.#putBody(version, { iv: content.iv, cipher: content.cipher });
        } else {
            await this.write(version, content.body, sealTo);
        }
        if (reason === 'base') this.#stored.base = version.n;
        this.#prune(reason === 'base' ? Infinity : this.#context.preferences.value.versionsKept);
        return version;
    }

    /** Stores a version's text afresh, in clear or sealed to a public key. */
    async write(version, text, sealTo) {
        const { crypto } = this.#context;
        const envelope = sealTo && (await createEnvelope(crypto, sealTo));
        const wrap = (clear) => (envelope ? sealBox(crypto, envelope.key, clear) : clear);
        Object.assign(version, { line: await wrap(titleOf(text)), address: envelope?.address, keys: undefined });
        this.#putBody(version, await wrap(text));
    }

    /** A version's text, or null where `ring` doesn't open it. */
    async textOf(version, ring) {
        return this.#open(version, await this.#bodyOf(version), ring);
    }

    lineOf(version, ring) {
        return this.#open(version, version.line, ring);
    }

    /** Keeps a version that lost a clash, with the merge base of that clash, until `release`. */
    hold(version) {
        Object.assign(version, { held: true, base: version.base ?? this.#stored.base });
        this.#changed();
    }

    release() {
        for (const version of this.all) Object.assign(version, { held: undefined, base: undefined });
        this.#prune(Infinity);
    }

    dropBase() {
        if (this.#stored.base === undefined) return;
        this.#stored.base = undefined;
        this.#prune(Infinity);
    }

    keepOnly(isKept) {
        for (const version of this.all) {
            if (!isKept(version) && version.body === undefined) this.changedParts[bodyName(version)] = null;
        }
        this.#stored.versions = this.all.filter(isKept);
        this.#changed();
    }

    /** Deletes parts that no version accounts for, which only damage leaves. */
    dropStrays() {
        const known = new Set(['note', 'history', ...this.all.map(bodyName)]);
        for (const name of [...this.#context.store.partNames(this.#id), ...Object.keys(this.changedParts)]) {
            if (!known.has(name)) this.changedParts[name] = null;
        }
    }

    #prune(count) {
        const held = this.all.filter((version) => version.held);
        const latest = this.listed.filter((version) => !version.held).slice(-count);
        const kept = new Set([
            this.#stored.base,
            ...held.flatMap(({ n, base }) => [n, base]),
            ...latest.map(({ n }) => n),
        ]);
        this.keepOnly((version) => kept.has(version.n));
    }

    #changed() {
        this.changedParts.history = this.all.length > 0 ? this.#stored : null;
    }

    #putBody(version, body) {
        const apart = (body.cipher ?? body).length > LONGEST_PACKED;
        version.body = apart ? undefined : body;
        if (apart) this.changedParts[bodyName(version)] = body;
        this.#changed();
    }

    async #bodyOf(version) {
        const name = bodyName(version);
        return version.body ?? this.changedParts[name] ?? parseJson(await this.#context.store.read(this.#id, name));
    }

    async #holds(version, content, ring) {
        if (isLocked(content)) return (await this.#bodyOf(version))?.cipher === content.cipher;
        return (await this.textOf(version, ring)) === content.body;
    }

    async #open({ address, keys }, value, ring) {
        if (typeof value === 'string') return value;
        const { crypto } = this.#context;
        if (address) return openBox(crypto, await envelopeKey(crypto, keys?.privateKeys ? keys : ring, address), value);
        return openBox(crypto, ring.key, value);
    }
}
