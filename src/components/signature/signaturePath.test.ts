import { extendStroke, startStroke } from './signaturePath';

it('draws a dot for a tap', () => {
  expect(startStroke('', { x: 10.4, y: 19.6 })).toBe('M10 20L10 20');
});

it('keeps a stroke inside the view box', () => {
  expect(extendStroke('M10 20', { x: -5, y: 900 })).toBe('M10 20L0 300');
});

it("stops growing at the API's length limit", () => {
  const path = 'M1 1'.repeat(5_000);

  expect(extendStroke(path, { x: 2, y: 2 })).toBe(path);
});
