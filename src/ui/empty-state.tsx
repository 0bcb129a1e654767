import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { useColors } from './theme';
import { radii, spacing, tones, type Tone } from './tokens';

type EmptyStateProps = PropsWithChildren<{
  icon: LucideIcon;
  tone?: Tone;
  title: string;
  message?: string;
}>;

export function EmptyState({ icon, tone = 'muted', title, message, children }: EmptyStateProps) {
  const colors = useColors();
  const { background, foreground } = tones[tone];
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={42} color={foreground} />
      </View>
      <Text role="heading" variant="title" style={styles.text}>
        {title}
      </Text>
      {message !== undefined && (
        <Text color="textSecondary" style={styles.text}>
          {message}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xl,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
  },
  text: { maxWidth: 420, textAlign: 'center' },
});
