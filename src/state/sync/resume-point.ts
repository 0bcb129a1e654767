import type { ResumePoint } from '@/domain/snapshot';
import type { RegisterEvent } from '@/register/events';

function findSequenceNumber(event: RegisterEvent): number | undefined {
  if (event.type === 'stock.updated') return event.sequenceNumber;
  return 'receipt' in event ? event.receipt.sequenceNumber : undefined;
}

/**
 * Returns the resume point after `event`. Only a snapshot, or the event with the next
 * sequenceNumber, advances it. A write's response never does, because it can precede older events.
 */
export function advanceResumePoint(
  resumePoint: ResumePoint | undefined,
  event: RegisterEvent,
): ResumePoint | undefined {
  if (event.type === 'snapshot') {
    const { epoch, sequenceNumber } = event.snapshot;
    return { epoch, sequenceNumber };
  }
  if (!resumePoint) return undefined;
  const sequenceNumber = resumePoint.sequenceNumber + 1;
  return findSequenceNumber(event) === sequenceNumber
    ? { ...resumePoint, sequenceNumber }
    : resumePoint;
}
