import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { spacing } from '@/ui/tokens';

/** The last control of a header. It opens the ReceiptMenu. */
export function MenuButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton icon={Ellipsis} label={t('table.more')} style={styles.button} onPress={onPress} />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -spacing.md } });
