export const split = {
  subtitle: 'Split · tap an item to move one',
  source: 'This receipt',
  target: 'New receipt',
  moveOne: 'Moves one to the new receipt',
  moveOneBack: 'Moves one back',
  moveAll: 'Move all',
  confirm: 'Confirm',
  confirmAndPay: 'Confirm and pay',
  busy: 'Splitting…',
  payAll: 'Pay all · {{amount}}',
  moveAllHint: 'Hold an item to move all of it.',
  errors: {
    nothing_moved: 'Tap what this guest pays.',
    all_moved: 'To split, leave at least one item on this receipt.',
    negative_total: 'Neither receipt may be negative. Keep a return with its items.',
  },
};
