import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { layout } from '@/ui/row';
import { PaneHeader } from '@/ui/screen-header';
import { useColors } from '@/ui/theme';

export const RECEIPT_PANE_WIDTH = 390;

type TabletLayoutProps = {
  header: ReactNode;
  menu: ReactNode;
  menuFooter: ReactNode;
  menuButton: ReactNode;
  receipt: ReactNode;
};

export function TabletLayout({ header, menu, menuFooter, menuButton, receipt }: TabletLayoutProps) {
  const t = useTranslate();
  const colors = useColors();
  return (
    <View style={styles.panes}>
      <View style={layout.fill}>
        {header}
        {menu}
        {menuFooter}
      </View>
      <View style={[styles.receiptPane, { borderColor: colors.border }]}>
        <PaneHeader title={t('order.receipt')}>{menuButton}</PaneHeader>
        {receipt}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  receiptPane: { width: RECEIPT_PANE_WIDTH, borderLeftWidth: 1 },
});
