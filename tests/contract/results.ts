import type { RegisterResult } from '@/register/errors';

export function getValue<Value>(result: RegisterResult<Value>): Value {
  if (!result.ok) throw new Error(`Expected a value, received ${JSON.stringify(result.error)}`);
  return result.value;
}
