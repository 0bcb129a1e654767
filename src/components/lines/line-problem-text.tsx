import type { ChangeLine } from '@/domain/order/order';
import { Text } from '@/ui/text';
import { useProblemText } from './use-problem-text';

/** Says what has changed at the register since `line` was entered. */
export function LineProblemText({ line: { problem, qty } }: { line: ChangeLine }) {
  const formatProblem = useProblemText();
  if (!problem) return null;
  return (
    <Text variant="captionStrong" color={problem.type === 'price' ? 'onWarningContainer' : 'error'}>
      {formatProblem(problem, qty)}
    </Text>
  );
}
