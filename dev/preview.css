/* On a phone, the caret shows that a field has focus, and a sheet's heading has no focus ring. */
:is(input:not([role='switch']), textarea, [role='heading']):focus {
    outline: none;
}

/* react-native-web ignores `thumbColor` while a switch is on. */
div:has(+ input[role='switch']:enabled) {
    background-color: white !important;
}
