import { createPressGuard } from './press-guard';

function isSecondPressAccepted(overrides) {
  const acceptPress = createPressGuard();
  acceptPress({ controlId: 'debit', timeMs: 1000, x: 100, y: 700 });
  return acceptPress({
    controlId: 'finish',
    isRepeatable: true,
    timeMs: 1150,
    x: 104,
    y: 703,
    ...overrides,
  });
}

test('ignores a fast second tap on another control', () => {
  expect(isSecondPressAccepted()).toBe(false);
});

test('accepts a fast second tap on the same control', () => {
  expect(isSecondPressAccepted({ controlId: 'debit' })).toBe(true);
});

test('ignores a fast second tap on a control that is not repeatable', () => {
  expect(isSecondPressAccepted({ controlId: 'debit', isRepeatable: false })).toBe(false);
});

test('accepts a fast tap in another position', () => {
  expect(isSecondPressAccepted({ y: 640 })).toBe(true);
});

test('accepts a later tap in the same position', () => {
  expect(isSecondPressAccepted({ timeMs: 1400 })).toBe(true);
});
