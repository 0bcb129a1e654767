/** Takes `ratePct` off `originalUnitCents`, and rounds half up. */
export function calculateDiscountedCents(originalUnitCents: number, ratePct: number): number {
  return Math.round((originalUnitCents * (100 - ratePct)) / 100);
}
