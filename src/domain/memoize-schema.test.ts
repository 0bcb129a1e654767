import { z } from 'zod';
import { memoizeSchema } from './memoize-schema';

const baseSchema = z.object({ qtys: z.array(z.int()) });
const documentSchema = z.object({ base: memoizeSchema(baseSchema) });

test('parses a frozen value once', () => {
  const base = Object.freeze({ qtys: [1] });

  const results = [documentSchema.parse({ base }), documentSchema.parse({ base })];

  expect(results[1].base).toBe(results[0].base);
});

test('parses a mutable value again after a change', () => {
  const base = { qtys: [1, 1.5] };
  documentSchema.safeParse({ base });

  base.qtys.pop();

  expect(documentSchema.parse({ base })).toEqual({ base: { qtys: [1] } });
});

test('strips unknown keys', () => {
  expect(documentSchema.parse({ base: { qtys: [], extra: 1 } })).toEqual({ base: { qtys: [] } });
});

test('rejects a missing value', () => {
  expect(documentSchema.safeParse({}).success).toBe(false);
});

test('reports the full path of an issue at each parse', () => {
  const base = Object.freeze({ qtys: [1, 1.5] });
  documentSchema.safeParse({ base });

  const { error } = documentSchema.safeParse({ base });

  expect(error.issues).toMatchObject([{ path: ['base', 'qtys', 1] }]);
});
