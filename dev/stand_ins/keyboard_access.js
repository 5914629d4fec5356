// Derives a browser's tab order from the accessibility props that the app sets for phones.

function setTabIndex(root, selector, tabIndex) {
    for (const element of root.querySelectorAll(selector)) element.tabIndex = tabIndex;
}

function handleMutation({ type, target, addedNodes }) {
    if (type === 'attributes') {
        target.inert = target.ariaHidden === 'true';
    } else if ([...addedNodes].some((node) => node instanceof Element)) {
        setTabIndex(target, '[aria-hidden=true][tabindex="0"]', -1);
        // A list without controls can be scrolled from the keyboard only if it takes focus.
        setTabIndex(target, '[data-testid=list]:not([tabindex])', 0);
    }
}

new MutationObserver((mutations) => mutations.forEach(handleMutation)).observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['aria-hidden'],
});
