import Search from 'lucide-react-native/icons/search';
import { StyleSheet } from 'react-native';
import { ConnectionStatus } from '@/components/notices/connection-status';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { FontScaleLimit } from '@/ui/font-scale';
import { IconButton } from '@/ui/icon-button';
import { layout, Row } from '@/ui/row';
import { TabHeader } from '@/ui/screen-header';
import { SearchField } from '@/ui/text-field';
import { sizes, spacing } from '@/ui/tokens';
import { CounterButton } from './counter-button';

type RoomsHeaderProps = {
  /** Null while the search is closed. */
  query: string | null;
  onChangeQuery(query: string | null): void;
};

export function RoomsHeader({ query, onChangeQuery }: RoomsHeaderProps) {
  const t = useTranslate();

  if (query !== null) {
    return (
      <FontScaleLimit kind="bar">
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
      </FontScaleLimit>
    );
  }

  return (
    <TabHeader title={t('rooms.title')}>
      <ConnectionStatus />
      <CounterButton />
      <IconButton
        icon={Search}
        label={t('rooms.search')}
        style={styles.search}
        onPress={() => onChangeQuery('')}
      />
    </TabHeader>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: sizes.header, marginBottom: spacing.xs, paddingHorizontal: spacing.lg },
  search: { marginRight: -spacing.md },
  cancel: { paddingHorizontal: spacing.md },
});
