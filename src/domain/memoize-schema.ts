import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

/**
 * Accepts what `schema` accepts, and reports each issue with its path, but parses a frozen value
 * only once. A frozen value must be frozen deeply, as Immer freezes the store's state.
 */
export function memoizeSchema<Value>(schema: z.ZodType<Value>) {
  const parseFrozenValue = weakMapMemoize((value: unknown) => schema.safeParse(value));
  return z.transform((value: unknown, context) => {
    const result = Object.isFrozen(value) ? parseFrozenValue(value) : schema.safeParse(value);
    if (result.success) return result.data;
    for (const { message, path } of result.error.issues) {
      context.issues.push({ code: 'custom', input: value, message, path: [...path] });
    }
    return z.NEVER;
  });
}
