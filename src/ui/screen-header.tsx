import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { FontScaleLimit } from './font-scale';
import { IconButton } from './icon-button';
import { layout, Row } from './row';
import { Text } from './text';
import { sizes, spacing } from './tokens';

type HeaderProps = PropsWithChildren<{ title: string; subtitle?: string }>;

function HeaderTitle({ title, subtitle }: HeaderProps) {
  return (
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
  );
}

function HeaderBar({
  hasBackButton = false,
  children,
}: PropsWithChildren<{ hasBackButton?: boolean }>) {
  return (
    <FontScaleLimit kind="bar">
      <Row style={[styles.header, !hasBackButton && styles.indented]}>{children}</Row>
    </FontScaleLimit>
  );
}

export function ScreenHeader({ onBack, children, ...texts }: HeaderProps & { onBack(): void }) {
  const t = useTranslate();
  return (
    <HeaderBar hasBackButton>
      <IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />
      <HeaderTitle {...texts} />
      {children}
    </HeaderBar>
  );
}

/** The header of a tablet's second pane, which has no Back button. */
export function PaneHeader({ children, ...texts }: HeaderProps) {
  return (
    <HeaderBar>
      <HeaderTitle {...texts} />
      {children}
    </HeaderBar>
  );
}

/** The header of a tab, which has no Back button. */
export function TabHeader({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <HeaderBar>
      <Text role="heading" variant="title" style={layout.fill}>
        {title}
      </Text>
      {children}
    </HeaderBar>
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
  indented: { paddingLeft: spacing.lg + spacing.xs },
});
