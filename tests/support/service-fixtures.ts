/** Of the sample catalog: €4.50 of drinks, €11.80 of fired starters and €27.20 of held mains. */
export const DINNER_ITEMS = [
  { productId: 'lager', qty: 1 },
  { productId: 'beef-broth', qty: 2, courseId: 'starters' },
  { productId: 'spinach-dumplings', qty: 2, courseId: 'mains', isHeld: true },
];

export function listPrintKinds(operator) {
  return operator.listPrintJobs().map(({ kind }) => kind);
}
