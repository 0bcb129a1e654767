import Pointer from 'lucide-react-native/icons/pointer';
import type { ComponentType } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { EmptyState } from '@/ui/empty-state';
import { ScreenContent } from '@/ui/screen';
import { useColors } from '@/ui/theme';
import { sizes } from '@/ui/tokens';

export type SidePaneProps = {
  tableId: string | undefined;
  /** The route supplies it, because it belongs to another feature. */
  TableContent: ComponentType<{ tableId: string }>;
};

/** The selected table, beside the grid of a wide window. */
export function SidePane({ tableId, TableContent }: SidePaneProps) {
  const t = useTranslate();
  const colors = useColors();
  return (
    <View style={[styles.pane, { borderColor: colors.border }]}>
      {tableId === undefined ? (
        <ScreenContent>
          <EmptyState icon={Pointer} title={t('rooms.noSelection')} />
        </ScreenContent>
      ) : (
        <TableContent key={tableId} tableId={tableId} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { width: sizes.tablePane, borderLeftWidth: 1 } });
