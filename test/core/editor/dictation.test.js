import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDictation } from '../../../core/editor/dictation.js';
import { FakeClock } from '../../support/fake_clock.js';

function listen() {
    const heard = { clock: new FakeClock(), outcomes: [] };
    const speech = {
        listen: (callbacks) => Object.assign(heard, callbacks) && { stop() {}, abort: () => callbacks.onEnd(null) },
    };
    const dictation = startDictation(
        { speech, clock: heard.clock },
        { onText() {}, onEnd: (outcome) => heard.outcomes.push(outcome) },
    );
    for (const [text, isFinal] of [
        ['buy', false],
        ['Buy oats.', true],
        [' and', false],
        [' and figs', false],
    ])
        heard.onResult({ text, isFinal });
    return { ...heard, ...dictation };
}

test('Stop waits for the last phrase, and commits once', () => {
    const { stop, end, onResult, onEnd, outcomes } = listen();
    stop();
    onResult({ text: 'And figs.', isFinal: true });
    onEnd(null);
    end();
    assert.deepEqual(outcomes, [{ text: 'Buy oats. And figs.', problem: null }]);
});

test('the last partial phrase is kept on an interruption, on leaving, and if the recogniser never ends', async () => {
    for (const finish of [({ onEnd }) => onEnd('interrupted'), ({ end }) => end(), ({ stop }) => stop()]) {
        const dictation = listen();
        finish(dictation);
        await dictation.clock.advance(5000);
        assert.deepEqual(
            dictation.outcomes.map(({ text }) => text),
            ['Buy oats. and figs'],
        );
    }
});

test('discard ends with no text, and a later end adds none', () => {
    const { discard, end, outcomes } = listen();
    discard();
    end();
    assert.deepEqual(outcomes, [{ text: '', problem: null }]);
});
