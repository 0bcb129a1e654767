import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useUnsentDataDescriptions } from '@/components/notices/use-unsent-data-descriptions';
import { useActions, useAppState } from '@/components/providers/app-context';
import { formatTableTitle } from '@/components/tables/table-title';
import { useDeviceLabelForm } from '@/components/use-device-label-form';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { selectOwnOpenTableIds } from '@/state/selectors/shift-selectors';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Screen, ScreenContent, ScreenFooter } from '@/ui/screen';
import { ScreenHeader } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { HandInCard } from './overview/hand-in-card';
import { MethodTotals } from './overview/method-totals';
import { useSaveFeedback } from './use-save-feedback';

function UnfinishedBanner() {
  const { t } = useTranslation();
  const { openTasks } = useAppNavigation();
  const descriptions = useUnsentDataDescriptions();
  if (descriptions.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('shift.end.unfinishedTitle')}
      message={[...descriptions, t('shift.end.unfinishedMessage')].join('\n')}
      action={{ label: t('shift.end.openTasks'), onPress: openTasks }}
    />
  );
}

function OpenTablesBanner() {
  const { t } = useTranslation();
  const tableIds = useAppState(useShallow(selectOwnOpenTableIds));
  const { tablesById } = useAppState(selectCatalogIndex);
  if (tableIds.length === 0) return null;
  return (
    <Banner
      isCompact
      tone="info"
      icon={LayoutGrid}
      title={t('shift.end.openTables', { count: tableIds.length })}
      message={tableIds.map((id) => formatTableTitle(t, tablesById.get(id))).join(', ')}
    />
  );
}

export function EndShiftScreen() {
  const { t } = useTranslation();
  const { endShift, renameDevice } = useActions();
  const { goBack, replaceWithPastShift } = useAppNavigation();
  const { reportSave, failureBanner } = useSaveFeedback();
  const shift = useAppState((state) => state.shift);
  const deviceLabel = useAppState((state) => state.pairing.connection?.deviceLabel ?? '');

  const { fieldProps, submitForm } = useDeviceLabelForm(deviceLabel, (nextLabel) => {
    const isSaved = endShift();
    reportSave(isSaved);
    if (!isSaved) return;
    if (nextLabel !== deviceLabel) renameDevice(nextLabel);
    replaceWithPastShift(shift.shiftNumber);
  });

  return (
    <Screen>
      <ScreenHeader title={t('shift.end.title')} subtitle={deviceLabel} onBack={goBack} />
      <ScreenContent>
        <UnfinishedBanner />
        <OpenTablesBanner />
        <HandInCard shift={shift} />
        <TextField
          selectTextOnFocus
          enterKeyHint="done"
          label={t('shift.end.nextWaiter')}
          {...fieldProps}
        />
        <MethodTotals totals={calculateShiftTotals(shift)} />
      </ScreenContent>
      <ScreenFooter>
        {failureBanner}
        <Text variant="caption" color={fieldProps.error ? 'error' : 'textSecondary'}>
          {fieldProps.error ?? t('shift.scope')}
        </Text>
        <Button
          isRepeatable={false}
          icon={LogOut}
          label={t('shift.end.confirm')}
          onPress={submitForm}
        />
      </ScreenFooter>
    </Screen>
  );
}
