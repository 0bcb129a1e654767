import { useTranslate } from '@/i18n/translate-context';
import { useTimedState } from './use-timed-state';

function getAgeUnit(minuteCount: number) {
  if (minuteCount < 1) return { unit: 'now', value: 0 } as const;
  if (minuteCount < 60) return { unit: 'minutes', value: minuteCount } as const;
  return { unit: 'hours', value: Math.floor(minuteCount / 60) } as const;
}

/** Describes the time since `start`, a timestamp or milliseconds of the register's clock. */
export function useAge(start: string | number | null | undefined) {
  const t = useTranslate();
  const startTimeMs = start ? new Date(start).getTime() : null;
  const minuteCount = useTimedState(({ timeMs }) =>
    startTimeMs === null ? null : Math.floor((timeMs - startTimeMs) / 60_000),
  );
  if (minuteCount === null) return null;
  const { unit, value } = getAgeUnit(minuteCount);
  return {
    short: t(`rooms.age.short.${unit}`, { value }),
    accessible: t(`rooms.age.accessible.${unit}`, { value }),
    long: t(`rooms.age.long.${unit}`, { value }),
  };
}
