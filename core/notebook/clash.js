// What happens when another device's record of a note meets this device's.
import { sealBodyUnattended } from '../lock/lock.js';
import { hasSeen, headOf } from './ancestry.js';
import { isLocked } from './note.js';

// A locked duplicate gets history keys at its first unlock, so without them it is older than any other text of it.
const isUnopenedDuplicate = (content) => isLocked(content) && content.publicKeys.length === 0;

async function revive(entry, living, tombstone) {
    if (isLocked(living) || !isLocked(tombstone) || isUnopenedDuplicate(tombstone)) {
        return { winner: { ...living }, notice: 'revived' };
    }
    const sealed = await sealBodyUnattended(entry.crypto, tombstone, living.body);
    return { winner: { ...sealed, updatedAt: living.updatedAt }, loser: living, notice: 'revived' };
}

/** Decides between two contents, neither of whose writers knew of the other. */
async function judge(entry, mine, theirs) {
    if (mine.deleted && theirs.deleted) return { winner: theirs };
    if (theirs.deleted) return revive(entry, mine, theirs);
    if (mine.deleted) return revive(entry, theirs, mine);
    if (isUnopenedDuplicate(mine)) return { winner: theirs };
    if (isUnopenedDuplicate(theirs)) return { winner: mine };
    if (isLocked(mine) && !isLocked(theirs)) return { winner: mine, loser: theirs, notice: 'merged' };
    if (!isLocked(theirs) && mine.body === theirs.body) return { winner: theirs };
    return { winner: theirs, loser: mine, notice: isLocked(mine) && mine.salt !== theirs.salt ? 'password' : 'merged' };
}

async function chooseContent(entry, cloud, isBehind) {
    const { note, local } = entry;
    const [mine, theirs] = [note.content, cloud.content];
    if (mine.stamp === theirs.stamp) return { winner: theirs };
    const theyKnewMine = isBehind || !local.unsent || hasSeen(cloud, mine.stamp);
    const weKnewTheirs = !isBehind && hasSeen(note, theirs.stamp);
    if (theyKnewMine === weKnewTheirs) return judge(entry, mine, theirs);
    if (weKnewTheirs) return { winner: mine };
    if (theirs.deleted && local.held) return revive(entry, mine, theirs);
    const sameText = !isLocked(mine) && mine.body === theirs.body;
    return { winner: theirs, replaced: local.wroteHere && !theirs.deleted && !sameText ? mine : undefined };
}

async function keepLoser(entry, { loser, notice }) {
    if (notice) entry.local.notice = notice;
    const version = loser && (await entry.addVersion(loser, 'conflict'));
    if (!version) return;
    (await entry.history()).hold(version);
    entry.local.held = true;
}

/** Takes in the cloud's record of a note. The note is left pending if the cloud then lacks anything. */
export async function receive(entry, cloud) {
    const { note, local } = entry;
    if (!note) {
        entry.note = cloud;
        return;
    }
    if (headOf(note) !== headOf(cloud) && hasSeen(note, headOf(cloud))) {
        local.pending ||= true;
        if (note.content.stamp === cloud.content.stamp) await entry.markSent();
        else local.unsent = true;
        return;
    }

    // With nothing pending, this device is behind even if its writers have since dropped out of the cloud's vector.
    const isBehind = !local.pending || hasSeen(cloud, headOf(note));
    const verdict = await chooseContent(entry, cloud, isBehind);
    const isOwnFlag = ([, stamp]) =>
        !isBehind && !verdict.winner.deleted && hasSeen(note, stamp) && !hasSeen(cloud, stamp);
    const ownStamps = Object.entries(note.flagStamps ?? {}).filter(isOwnFlag);
    const takesCloudText = verdict.winner === cloud.content;

    await entry.replaceContent(verdict.winner);
    await keepLoser(entry, verdict);
    if (verdict.replaced) await entry.addVersion(verdict.replaced, 'sync');
    if (takesCloudText && note.content.stamp !== cloud.content.stamp) local.wroteHere = undefined;
    if (takesCloudText) await entry.markSent();
    else local.unsent = true;

    if (takesCloudText && ownStamps.length === 0) {
        entry.note = headOf(note) === headOf(cloud) ? note : cloud;
        local.pending = undefined;
        return;
    }
    const stamp = entry.stamp(cloud.vector);
    entry.note = {
        ...entry.note,
        content: takesCloudText || !verdict.notice ? verdict.winner : { ...verdict.winner, stamp },
        flags: { ...cloud.flags, ...Object.fromEntries(ownStamps.map(([name]) => [name, note.flags[name]])) },
        flagStamps: { ...cloud.flagStamps, ...Object.fromEntries(ownStamps) },
    };
}

/** Saves text that was typed over a content which another device's has since replaced. The same rules decide. */
export async function writeLate(entry, content) {
    const verdict = await judge(entry, content, entry.note.content);
    if (verdict.winner !== entry.note.content) await entry.write(verdict.winner);
    await keepLoser(entry, verdict);
}
