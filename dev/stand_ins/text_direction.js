// react-native-web gives every textarea dir="auto". Chromium resolves that again for each line when the value is set,
// which is quadratic in the line count. `unicode-bidi: plaintext` gives the same direction to each paragraph.
HTMLTextAreaElement.prototype.setAttribute = function setAttribute(name, value) {
    if (name === 'dir' && value === 'auto') this.style.unicodeBidi = 'plaintext';
    else Element.prototype.setAttribute.call(this, name, value);
};
