import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DOUBLE_TAP_MS, TapGuard } from '../../../core/tap_guard.js';
import { FakeClock } from '../../support/fake_clock.js';

const FIRST_TAP = { pageX: 100, pageY: 700, timestamp: 0 };
const SECOND_TAP = { pageX: 108, pageY: 690, timestamp: 200 };

function createTappedGuard(tap = FIRST_TAP) {
    const clock = new FakeClock();
    const guard = new TapGuard(clock);
    guard.acceptTap(tap);
    return { clock, guard };
}

test('a tap that changed no layer can repeat at once', () => {
    assert.equal(createTappedGuard().guard.acceptTap(SECOND_TAP), true);
});

for (const [description, tap, expected] of [
    ['a nearby tap is rejected', SECOND_TAP, false],
    ['a tap on the next row is accepted', { ...SECOND_TAP, pageY: 748 }, true],
    ['a later tap is accepted', { ...SECOND_TAP, timestamp: DOUBLE_TAP_MS }, true],
]) {
    test(`after blockRepeat, ${description}`, () => {
        const { guard } = createTappedGuard();
        guard.blockRepeat();
        assert.equal(guard.acceptTap(tap), expected);
    });
}

test('a second tap that was queued behind a slow render is rejected', async () => {
    const { clock, guard } = createTappedGuard();
    await clock.advance(900);
    guard.blockRepeat();
    assert.equal(guard.acceptTap(SECOND_TAP), false);
});

test('the block expires relative to the tap, not to the layer change', async () => {
    const { clock, guard } = createTappedGuard();
    await clock.advance(DOUBLE_TAP_MS - 1);
    guard.blockRepeat();
    assert.deepEqual(guard.blockedPoint, { x: 100, y: 700 });
    await clock.advance(1);
    assert.equal(guard.blockedPoint, null);
});

test('a press without a position blocks nothing', () => {
    const { guard } = createTappedGuard({});
    guard.blockRepeat();
    assert.equal(guard.blockedPoint, null);
});
