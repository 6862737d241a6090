import { insertNonBreakingSpaces } from './insertNonBreakingSpaces';

it.each(['£23.49 / kg', 'est. 4.5 kg', '6 products', '12 Jan', 'BS8 4BA'])(
  'leaves no breaking space in "%s"',
  phrase => {
    expect(insertNonBreakingSpaces(phrase)).not.toContain(' ');
  },
);

it('keeps the breaking spaces around a phrase', () => {
  expect(insertNonBreakingSpaces('about 1 kg or 2 good packs')).toBe(
    'about 1\u00a0kg or 2 good packs',
  );
});

it('joins a weekday to its date inside a sentence', () => {
  expect(insertNonBreakingSpaces('Due Sun 7 Feb')).toBe(
    'Due Sun\u00a07\u00a0Feb',
  );
});

it('keeps the breaking space after a leading weekday', () => {
  expect(insertNonBreakingSpaces('Sun 7 Feb')).toBe('Sun 7\u00a0Feb');
});
