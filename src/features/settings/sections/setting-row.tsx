import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListCard } from '@/ui/card';
import { Icon } from '@/ui/icon';
import { IconBox } from '@/ui/icon-box';
import { layout, Row } from '@/ui/row';
import { RowText } from '@/ui/row-text';
import { Text } from '@/ui/text';
import { spacing, type Tone } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export function SettingSection({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <View style={styles.section}>
      <Text role="heading" variant="labelStrong" color="textSecondary" style={styles.sectionTitle}>
        {title}
      </Text>
      <ListCard>{children}</ListCard>
    </View>
  );
}

type SettingRowProps = { icon: LucideIcon; tone?: Tone; title: string; detail?: string };

/** `children` is the control on the right. */
export function SettingRow({
  icon,
  tone,
  title,
  detail,
  children,
}: PropsWithChildren<SettingRowProps>) {
  return (
    <Row style={styles.row}>
      <IconBox icon={icon} tone={tone} />
      <RowText title={title} detail={detail} style={layout.fill} />
      {children}
    </Row>
  );
}

export function SettingLink({ onPress, ...rowProps }: SettingRowProps & { onPress(): void }) {
  return (
    <Touchable onPress={onPress}>
      <SettingRow {...rowProps}>
        <Icon icon={ChevronRight} size={20} color="textSecondary" />
      </SettingRow>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  sectionTitle: { paddingHorizontal: spacing.xs },
  row: { gap: spacing.md, paddingHorizontal: spacing.md, paddingVertical: 10 },
});
