const numbers = new Intl.NumberFormat('en');

export const formatNumber = (number) => numbers.format(number);

export const plural = (count, noun, nouns = `${noun}s`) => `${formatNumber(count)} ${count === 1 ? noun : nouns}`;
