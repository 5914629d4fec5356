// A phone's multiline field grows with its text, and a textarea does so only when told to.
const style = document.createElement('style');
style.textContent = '[data-testid="wrapping-input"] { field-sizing: content; }';
document.head.append(style);
