export const createNumberedLines = (count) =>
    Array.from({ length: count }, (_, index) => `line ${index + 1}`).join('\n');
