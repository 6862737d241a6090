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
