import { useRouter } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import Settings from 'lucide-react-native/icons/settings';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useOfferedVersion } from '@/components/notices/use-offered-version';
import { Button } from '@/ui/button';
import { Dot } from '@/ui/chip';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { SearchField } from '@/ui/text-field';
import { useColors } from '@/ui/theme';
import { sizes, spacing } from '@/ui/tokens';

function SettingsButton() {
  const { t } = useTranslation();
  const router = useRouter();
  const colors = useColors();
  const hasUpdate = useOfferedVersion() !== null;
  const label = hasUpdate
    ? `${t('rooms.settings')}, ${t('settings.update.notice')}`
    : t('rooms.settings');
  return (
    <View>
      <IconButton icon={Settings} label={label} onPress={() => router.navigate('/settings')} />
      {hasUpdate && (
        <View style={styles.updateDot}>
          <Dot color={colors.primary} />
        </View>
      )}
    </View>
  );
}

type RoomsHeaderProps = {
  /** Null while the search is closed. */
  query: string | null;
  onChangeQuery(query: string | null): void;
};

export function RoomsHeader({ query, onChangeQuery }: RoomsHeaderProps) {
  const { t } = useTranslation();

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
      <SettingsButton />
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  titleHeader: { gap: 0, paddingLeft: 20, paddingRight: spacing.xs },
  updateDot: { position: 'absolute', top: 7, right: 7, pointerEvents: 'none' },
  cancel: { paddingHorizontal: spacing.md },
});
