import { fitAmount } from './amount-fit';

test.each([
  ['€23.40', 'hero'],
  ['€1,405.50', 'display'],
  ['IDR 1,150,000,000', 'title'],
])('fits %s into 300 dp with the variant %s', (amount, expectedVariant) => {
  expect(fitAmount(amount, 300, 'hero').variant).toBe(expectedVariant);
});

test('limits the font scale to the one at which the amount fills the width', () => {
  expect(fitAmount('€23.40', 288, 'hero').maxFontSizeMultiplier).toBeCloseTo(1.25);
});
