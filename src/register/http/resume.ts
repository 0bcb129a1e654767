import type { ResumePoint, Snapshot } from '@/domain/snapshot';
import { isOrderable } from './record-schemas';

export function formatResumeHeaders(resumePoint?: ResumePoint): Record<string, string> {
  if (!resumePoint) return {};
  return {
    'resume-epoch': resumePoint.epoch,
    'resume-sequence-number': String(resumePoint.sequenceNumber),
  };
}

/** False for a delta that does not continue `resumePoint`, or whose records may hide a change. */
export function canApplySnapshot(snapshot: Snapshot, resumePoint?: ResumePoint): boolean {
  const { epoch, sequenceNumber, baseSequenceNumber, malformedReceipts = [] } = snapshot;
  if (baseSequenceNumber === undefined) return true;
  return (
    epoch === resumePoint?.epoch &&
    baseSequenceNumber === resumePoint.sequenceNumber &&
    baseSequenceNumber <= sequenceNumber &&
    malformedReceipts.every(isOrderable)
  );
}
