import { filterOrders, formatDestination } from './orderNames';

it.each([
  ['The Anchor', 'The Anchor, Quayside', 'The Anchor, Quayside'],
  ['Park Row Hotels', 'Park Row Townhouse', 'Park Row Townhouse'],
  ['The Anchor', 'The kitchen', 'The Anchor, The kitchen'],
  ['Ox', 'Bar', 'Ox, Bar'],
])(
  'formats customer %p at site %p as %p',
  (customerName, siteName, expected) => {
    expect(formatDestination({ customerName, siteName })).toBe(expected);
  },
);

it('matches a straight apostrophe to a curly one', () => {
  const order = { customerName: "Rosa's", siteName: 'Kitchen', number: 1 };

  expect(filterOrders([order], 'Rosa’s')).toEqual([order]);
});
