import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

export const RECEIPT_PANE_WIDTH = 390;

type TabletLayoutProps = {
  header: ReactNode;
  menu: ReactNode;
  menuFooter: ReactNode;
  receipt: ReactNode;
};

export function TabletLayout({ header, menu, menuFooter, receipt }: TabletLayoutProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <View style={styles.panes}>
      <View style={layout.fill}>
        {header}
        {menu}
        {menuFooter}
      </View>
      <View style={[styles.receiptPane, { borderColor: colors.border }]}>
        <View style={styles.receiptHeader}>
          <Text role="heading" variant="heading">
            {t('order.receipt')}
          </Text>
        </View>
        {receipt}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  receiptPane: { width: RECEIPT_PANE_WIDTH, borderLeftWidth: 1 },
  receiptHeader: {
    justifyContent: 'center',
    minHeight: sizes.header,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg + spacing.xs,
  },
});
