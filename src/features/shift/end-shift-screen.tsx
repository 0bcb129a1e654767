import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useUnsentDataDescriptions } from '@/components/notices/use-unsent-data-descriptions';
import { useAppState, useAppStore } from '@/components/providers/app-context';
import { formatTableTitle } from '@/components/tables/table-title';
import { useDeviceLabelForm } from '@/components/use-device-label-form';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { useTranslate } from '@/i18n/translate-context';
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

const NO_BREAK_SPACE = '\u00A0';

function UnfinishedBanner() {
  const t = useTranslate();
  const { openTasks } = useAppNavigation();
  const descriptions = useUnsentDataDescriptions();
  if (descriptions.length === 0) return null;
  return (
    <Banner
      tone="warning"
      icon={TriangleAlert}
      title={t('shift.end.unfinishedTitle')}
      message={[...descriptions.map((text) => `${text}.`), t('shift.end.unfinishedMessage')].join(
        '\n',
      )}
      action={{ label: t('shift.end.openTasks'), onPress: openTasks }}
    />
  );
}

function OpenTablesBanner() {
  const t = useTranslate();
  const tableIds = useAppState(useShallow(selectOwnOpenTableIds));
  const { tablesById } = useAppState(selectCatalogIndex);
  if (tableIds.length === 0) return null;
  const titles = tableIds
    .map((id) => formatTableTitle(t, tablesById.get(id)).replace(/ (?=\d)/g, NO_BREAK_SPACE))
    .sort((first, second) => first.localeCompare(second, undefined, { numeric: true }));
  return (
    <Banner
      tone="info"
      icon={LayoutGrid}
      title={t('shift.end.openTables', { count: tableIds.length })}
      message={titles.join(', ')}
    />
  );
}

export function EndShiftScreen() {
  const t = useTranslate();
  const { getState, actions } = useAppStore();
  const { goBack, replaceWithPastShift } = useAppNavigation();
  const { reportSave, failureBanner } = useSaveFeedback();
  const [shiftNumber] = useState(() => getState().shift.shiftNumber);
  // The ended shift stays on this screen during the transition.
  const shift = useAppState((state) => state.pastShifts[shiftNumber] ?? state.shift);
  const deviceLabel = useAppState((state) => state.pairing.connection?.deviceLabel ?? '');

  const { fieldProps, submitForm } = useDeviceLabelForm(deviceLabel, (nextLabel) => {
    const isSaved = actions.endShift(shiftNumber);
    reportSave(isSaved);
    if (!isSaved) return;
    if (nextLabel !== deviceLabel) actions.renameDevice(nextLabel);
    replaceWithPastShift(shiftNumber);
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
        <Text
          variant="caption"
          color={fieldProps.error ? 'error' : 'textSecondary'}
          style={styles.caption}
        >
          {fieldProps.error ?? t('shift.scope')}
        </Text>
        <Button icon={LogOut} label={t('shift.end.confirm')} onPress={submitForm} />
      </ScreenFooter>
    </Screen>
  );
}

const styles = StyleSheet.create({ caption: { textAlign: 'center' } });
