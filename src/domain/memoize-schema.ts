import { weakMapMemoize } from 'reselect';
import { z } from 'zod';

/**
 * Accepts what `schema` accepts, but parses a deeply frozen value, such as a part of the store's
 * state, only once. An issue keeps its path.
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
