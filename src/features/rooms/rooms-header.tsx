import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ConnectionStatus } from '@/components/connection-status';
import { Button } from '@/ui/button';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { sizes, spacing } from '@/ui/tokens';

type RoomsHeaderProps = {
  /** Null while the search is closed. */
  query: string | null;
  onChangeQuery(query: string | null): void;
};

export function RoomsHeader({ query, onChangeQuery }: RoomsHeaderProps) {
  const { t } = useTranslation();
  const router = useRouter();

  if (query !== null) {
    return (
      <Row style={styles.header}>
        <SearchField
          autoFocus
          label={t('rooms.search')}
          value={query}
          onChangeText={onChangeQuery}
          style={layout.fill}
        />
        <Button
          isCompact
          tone="neutral"
          label={t('common.cancel')}
          style={styles.cancel}
          onPress={() => onChangeQuery(null)}
        />
      </Row>
    );
  }

  return (
    <Row style={[styles.header, styles.titleHeader]}>
      <Text role="heading" variant="title" style={layout.fill}>
        {t('rooms.title')}
      </Text>
      <ConnectionStatus />
      <IconButton icon={Search} label={t('rooms.search')} onPress={() => onChangeQuery('')} />
      <IconButton
        icon={Settings}
        label={t('rooms.settings')}
        onPress={() => router.navigate('/settings')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  titleHeader: { gap: 0, paddingLeft: 20, paddingRight: spacing.xs },
  cancel: { paddingHorizontal: spacing.md },
});
