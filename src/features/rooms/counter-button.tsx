import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useActions, useAppState } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { selectCatalogIndex } from '@/state/selectors/catalog-selectors';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { useIsTablet } from '@/ui/theme';
import { spacing } from '@/ui/tokens';

/** Starts a counter sale. It renders nothing unless the register has a counter table. */
export function CounterButton() {
  const t = useTranslate();
  const { startReceipt } = useActions();
  const { openReceipt } = useAppNavigation();
  const isTablet = useIsTablet();
  const { counterTable } = useAppState(selectCatalogIndex);
  if (!counterTable) return null;

  const props = {
    icon: ShoppingBag,
    label: t('order.counter.start'),
    onPress: () =>
      openReceipt({ receiptId: startReceipt(counterTable.id), origin: 'shortcut' }, 'add'),
  };
  return isTablet ? (
    <Button isCompact tone="neutral" style={styles.button} {...props} />
  ) : (
    <IconButton {...props} />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: spacing.sm, paddingHorizontal: spacing.md },
});
