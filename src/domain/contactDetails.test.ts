import {
  addressSchema,
  createPhoneUrl,
  postcodeSchema,
} from './contactDetails';

it.each([
  ['0117 496 0100', 'tel:01174960100'],
  ['(0117) 496-0100', 'tel:01174960100'],
  ['+44 (0)117 496 0100', 'tel:+441174960100'],
  ['0117 496 0100 ext. 12', 'tel:01174960100'],
])('converts phone "%s" to %s', (phone, expected) => {
  expect(createPhoneUrl(phone)).toBe(expected);
});

it.each([
  ['bs14rw', true],
  [' sw1a  1aa ', true],
  ['BS1', false],
  ['', false],
])('validates postcode "%s" as %s', (postcode, expected) => {
  expect(postcodeSchema.safeParse(postcode).success).toBe(expected);
});

it('drops blank address lines', () => {
  expect(addressSchema.parse(' 3 Quay Street\r\n\nBristol\n')).toEqual([
    '3 Quay Street',
    'Bristol',
  ]);
});
