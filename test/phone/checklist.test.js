import { screen } from '@testing-library/react-native';
import { dispatchEvent, launchApp } from './app_driver.js';

const dispatchByLabel = async (label, ...event) => dispatchEvent(await screen.findByLabelText(label), ...event);

/** Types `typed`, and presses Return, which the keyboard reports together with its correction. */
async function submitWithAutocorrect(label, typed, corrected) {
    const selection = { start: typed.length, end: typed.length };
    await dispatchByLabel(label, 'change', { nativeEvent: { text: typed, selection } });
    await dispatchByLabel(label, 'changeText', typed);
    await dispatchByLabel(label, 'submitEditing', { nativeEvent: { text: corrected } });
}

const getItemNames = () => screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);

beforeEach(async () => {
    await launchApp();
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
