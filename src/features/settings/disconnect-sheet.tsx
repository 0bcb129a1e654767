import { useState } from 'react';
import { DataLossSheet } from '@/components/notices/data-loss-sheet';
import { useUnsentDataDescriptions } from '@/components/notices/use-unsent-data-descriptions';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { useTranslate } from '@/i18n/translate-context';
import type { AppState } from '@/state/app-state';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { hasUnsentData } from '@/state/selectors/unsent-data';

function selectMessageKey(state: AppState) {
  if (state.pairing.connection?.demo) return 'demoMessage';
  return selectCanWrite(state) ? 'message' : 'offlineMessage';
}

function useShiftWarnings(): string[] {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const { countOtherShifts } = useActions();
  const shift = useAppState((state) => state.shift);
  const [count] = useState(countOtherShifts);
  const amount = formatMoney(calculateShiftTotals(shift).expectedCashCents);
  return [
    ...(shift.startedAt ? [t('shift.deletion.openShift', { amount })] : []),
    ...(count > 0 ? [t('shift.deletion.otherShifts', { count })] : []),
  ];
}

function useDeletionWarnings(): string[] {
  const t = useTranslate();
  const { loadOtherRegistersChanges } = useActions();
  const descriptions = useUnsentDataDescriptions();
  const shiftWarnings = useShiftWarnings();
  const hasLoadError = useAppState((state) => state.loadError !== null);
  const [hasOtherData] = useState(() => loadOtherRegistersChanges().some(hasUnsentData));
  return [
    ...descriptions,
    ...shiftWarnings,
    ...(hasLoadError ? [t('settings.unsentData.notLoaded')] : []),
    ...(hasOtherData ? [t('settings.unsentData.otherRegister')] : []),
  ];
}

export function DisconnectSheet({ onClose }: { onClose(): void }) {
  const t = useTranslate();
  const { disconnectDevice } = useActions();
  const messageKey = useAppState(selectMessageKey);
  const warnings = useDeletionWarnings();
  return (
    <DataLossSheet
      title={t('settings.disconnect.title')}
      message={t(`settings.disconnect.${messageKey}`)}
      warningTitle={t('settings.disconnect.deletionTitle')}
      warnings={warnings}
      confirmLabel={t('settings.disconnect.confirm')}
      onConfirm={disconnectDevice}
      onClose={onClose}
    />
  );
}
