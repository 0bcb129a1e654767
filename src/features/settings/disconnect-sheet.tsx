import { sumBy } from 'es-toolkit/math/sumBy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { useActions, useAppState, useFormatters } from '@/components/providers/app-context';
import { formatTableTitle } from '@/components/tables/table-title';
import { countDraftUnits, hasChanges } from '@/domain/order/draft';
import { calculateChargeCents } from '@/domain/payment/payment';
import { listCountedParts } from '@/domain/payment/payment-draft';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

/** Describes each piece of local changes that Disconnect deletes. */
function useDeletionWarnings(): string[] {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { drafts, operations, paymentDrafts, notices } = useAppState((state) => state.localChanges);
  const { tablesById } = useAppState(selectCatalogIndex);
  const getTitle = ({ tableId }: { tableId: string }) =>
    formatTableTitle(t, tablesById.get(tableId));

  return [
    ...Object.values(drafts)
      .filter(hasChanges)
      .map((draft) =>
        t('rooms.unsentBar', { table: getTitle(draft), count: countDraftUnits(draft) }),
      ),
    ...operations.map((operation) =>
      t('settings.disconnect.unknown', { table: getTitle(operation) }),
    ),
    ...Object.values(paymentDrafts).flatMap((draft) => {
      const enteredCents = sumBy(listCountedParts(draft), calculateChargeCents);
      if (enteredCents === 0) return [];
      return t('settings.disconnect.parts', {
        table: getTitle(draft),
        amount: formatMoney(enteredCents),
      });
    }),
    ...(notices.length > 0 ? [t('settings.disconnect.notices', { count: notices.length })] : []),
  ];
}

export function DisconnectSheet({ isDemo, onClose }: { isDemo: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { disconnectDevice } = useActions();
  const warnings = useDeletionWarnings();
  return (
    <Sheet
      title={t('settings.disconnect.title')}
      onClose={onClose}
      footer={
        <>
          <Button
            tone="error"
            label={t('settings.disconnect.confirm')}
            onPress={disconnectDevice}
          />
          <Button tone="neutral" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">
        {t(isDemo ? 'settings.disconnect.demoMessage' : 'settings.disconnect.message')}
      </Text>
      {warnings.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={t('settings.disconnect.deletionTitle')}
          message={warnings.join('\n')}
        />
      )}
    </Sheet>
  );
}
