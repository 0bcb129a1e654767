import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { StyleSheet } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { IconButton } from '@/ui/icon-button';
import { spacing } from '@/ui/tokens';

/** The last control of a header. It opens the ReceiptMenu. */
export function MenuButton({ onPress }: { onPress(): void }) {
  const t = useTranslate();
  return (
    <IconButton icon={Ellipsis} label={t('table.more')} style={styles.button} onPress={onPress} />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
