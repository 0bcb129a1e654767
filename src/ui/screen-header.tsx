import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { layout, Row } from './row';
import { Text } from './text';
import { sizes, spacing } from './tokens';

type ScreenHeaderProps = PropsWithChildren<{ title: string; subtitle?: string; onBack(): void }>;

export function ScreenHeader({ title, subtitle, onBack, children }: ScreenHeaderProps) {
  const { t } = useTranslation();
  return (
    <Row style={styles.header}>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <View style={layout.fill}>
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </Row>
  );
}

/** The header of a tab, which has no Back button. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Row style={[styles.header, styles.tabHeader]}>
      <Text role="heading" variant="title" style={layout.fill}>
        {title}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.xs,
    minHeight: sizes.header,
    marginBottom: spacing.xs,
    paddingVertical: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.lg,
  },
  tabHeader: { paddingLeft: spacing.lg + spacing.xs },
});
