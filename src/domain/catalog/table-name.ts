/** True for a `name` without a word of three letters, such as "12" or "T4", which needs "Table". */
export function isTableNumber(name: string): boolean {
  return !/\p{L}{3}/u.test(name);
}
