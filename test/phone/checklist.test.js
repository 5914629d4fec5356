import { act, configure, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import createApp from '../../App.js';
import { adapters } from '../../device/adapters.js';
import { MemoryStorage } from '../support/memory_storage.js';

configure({ asyncUtilTimeout: 30_000 });

async function dispatchByLabel(label, eventName, payload) {
    const element = await screen.findByLabelText(label);
    await act(async () => void fireEvent(element, eventName, payload));
}

/** Types `typed`, and presses Return, which the keyboard reports together with its correction. */
async function submitWithAutocorrect(label, typed, corrected) {
    const selection = { start: typed.length, end: typed.length };
    await dispatchByLabel(label, 'change', { nativeEvent: { text: typed, selection } });
    await dispatchByLabel(label, 'changeText', typed);
    await dispatchByLabel(label, 'submitEditing', { nativeEvent: { text: corrected } });
}

const getItemNames = () => screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

beforeEach(async () => {
    const Root = createApp({ ...adapters, storage: new MemoryStorage() });
    await renderAsync(<Root />);
    await dispatchByLabel('Lists', 'press');
    await dispatchByLabel('New note', 'press');
});

test('Return in Add item adds the autocorrected words', async () => {
    await submitWithAutocorrect('Add item', 'brocoli', 'broccoli');
    expect(getItemNames()).toEqual(['broccoli']);
});

test('Return in an item keeps the autocorrected words whole', async () => {
    await submitWithAutocorrect('Add item', 'milk', 'milk');
    await dispatchByLabel('Edit milk', 'press');
    await submitWithAutocorrect('Item text', 'brocoli', 'broccoli');
    expect(getItemNames().sort()).toEqual(['Empty item', 'broccoli']);
});
