import { bindQuantities } from './text';

it.each([
  ['6 × 1 L', '6_×_1_L'],
  ['12 x 450 g', '12_x_450_g'],
  ['Wooden box 24 × 0.33 L', 'Wooden box 24_×_0.33_L'],
  ['per piece', 'per piece'],
])('lets "%s" break only outside its quantity', (text, expected) => {
  expect(bindQuantities(text).replaceAll('\u00a0', '_')).toBe(expected);
});
