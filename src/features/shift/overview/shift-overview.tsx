import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFormatters } from '@/components/providers/app-context';
import type { JournalEntry } from '@/domain/shift/journal-entry';
import type { Shift } from '@/domain/shift/shift';
import { calculateShiftTotals } from '@/domain/shift/shift-totals';
import { EntrySheet } from '@/features/shift/sheets/entry-sheet';
import { useTranslate } from '@/i18n/translate-context';
import { CardSegment, getSegmentType } from '@/ui/card-segment';
import { layout, Row } from '@/ui/row';
import { Amount, Text } from '@/ui/text';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';
import { EntryRow } from './entry-row';
import { MethodTotals } from './method-totals';
import { NoPayments } from './no-payments';
import { TotalTiles } from './total-tiles';

type ShiftOverviewProps = { shift: Shift; cashCard: ReactNode };

/** The totals and the payments of `shift`, newest first. A tablet shows them side by side. */
export function ShiftOverview({ shift, cashCard }: ShiftOverviewProps) {
  const t = useTranslate();
  const { formatMoney } = useFormatters();
  const isTablet = useIsTablet();
  const { bottom } = useSafeAreaInsets();
  const [openEntry, setOpenEntry] = useState<JournalEntry | null>(null);
  const totals = calculateShiftTotals(shift);
  const entries = [...shift.entries].reverse();

  const summary = (
    <View style={styles.summary}>
      {cashCard}
      <TotalTiles totals={totals} />
      {isTablet && <MethodTotals totals={totals} />}
    </View>
  );
  const listHeading = entries.length > 0 && (
    <Row accessible style={styles.listHeading}>
      <Text variant="label" color="textSecondary" style={layout.fill}>
        {t('shift.receiptCount', { count: entries.length })}
      </Text>
      <Amount variant="label" color="textSecondary">
        {formatMoney(totals.all.amountCents)}
      </Amount>
    </Row>
  );

  return (
    <View style={styles.columns}>
      {isTablet && (
        <ScrollView style={layout.fill} contentContainerStyle={styles.summaryColumn}>
          {summary}
        </ScrollView>
      )}
      <View style={layout.fill}>
        <FlashList
          data={entries}
          keyExtractor={(entry) => entry.id}
          getItemType={getSegmentType}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom }}
          ListHeaderComponent={
            <>
              {!isTablet && summary}
              {listHeading}
            </>
          }
          ListEmptyComponent={<NoPayments shift={shift} />}
          ListFooterComponent={
            <Text variant="caption" color="textSecondary" style={styles.scope}>
              {t('shift.scope')}
            </Text>
          }
          renderItem={({ item, index }) => (
            <CardSegment
              isFirst={index === 0}
              isLast={index === entries.length - 1}
              style={index === 0 && styles.firstRow}
            >
              <EntryRow entry={item} onPress={() => setOpenEntry(item)} />
            </CardSegment>
          )}
        />
      </View>
      {openEntry && (
        <EntrySheet
          entry={openEntry}
          // A slow print calls this later, when the sheet of another entry can be open.
          onClose={() => setOpenEntry((entry) => (entry === openEntry ? null : entry))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  summaryColumn: { paddingLeft: spacing.lg, paddingBottom: spacing.xl },
  summary: { gap: spacing.sm },
  listHeading: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
  // Cancels the top border: FlashList ignores a height difference of one pixel, which leaves gaps.
  firstRow: { marginTop: -1 },
  scope: { paddingVertical: spacing.md, textAlign: 'center' },
});
