import { useTranslation } from 'react-i18next';
import { useTimedState } from './use-timed-state';

function getAgeUnit(minuteCount: number) {
  if (minuteCount < 1) return { unit: 'now', value: 0 } as const;
  if (minuteCount < 60) return { unit: 'minutes', value: minuteCount } as const;
  return { unit: 'hours', value: Math.floor(minuteCount / 60) } as const;
}

/** Describes the time since `timestamp` by the register's clock. Returns null without one. */
export function useAge(timestamp: string | null | undefined) {
  const { t } = useTranslation();
  const minuteCount = useTimedState(({ timeMs }) =>
    timestamp ? Math.floor((timeMs - Date.parse(timestamp)) / 60_000) : null,
  );
  if (minuteCount === null) return null;
  const { unit, value } = getAgeUnit(minuteCount);
  return {
    short: t(`rooms.age.short.${unit}`, { value }),
    accessible: t(`rooms.age.accessible.${unit}`, { value }),
    long: t(`rooms.age.long.${unit}`, { value }),
  };
}
