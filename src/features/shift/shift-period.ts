import type { Formatters } from '@/i18n/formatters';

/** Returns "16:05", or "Fri 8 Jan, 16:05" unless `timeMs` is on the day of `referenceTimeMs`. */
export function formatRelativeToDay(
  { formatDate, formatTime }: Formatters,
  timeMs: number,
  referenceTimeMs: number,
): string {
  const isSameDay = new Date(timeMs).toDateString() === new Date(referenceTimeMs).toDateString();
  return isSameDay ? formatTime(timeMs) : `${formatDate(timeMs)}, ${formatTime(timeMs)}`;
}

/** Returns the title "Fri 8 Jan" and the detail "Anna · 16:05–23:40". */
export function describeEndedShift(
  formatters: Formatters,
  startedAt: string | null,
  { endedAt, deviceLabel }: { endedAt: string; deviceLabel: string },
) {
  const startTimeMs = Date.parse(startedAt ?? endedAt);
  const endTime = formatRelativeToDay(formatters, Date.parse(endedAt), startTimeMs);
  return {
    title: formatters.formatDate(startTimeMs),
    detail: `${deviceLabel} · ${formatters.formatTime(startTimeMs)}–${endTime}`,
  };
}
