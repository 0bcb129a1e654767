import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { useAppNavigation } from '@/components/navigation/use-app-navigation';
import { useSlotEntryStyle } from '@/components/notices/screen-banner';
import type { Task } from '@/domain/task';
import { useTranslate } from '@/i18n/translate-context';
import { Icon } from '@/ui/icon';
import { layout } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useAnnouncement } from '@/ui/use-announcement';
import { useTaskText } from './use-task-text';

/** Names `task`, counts the others, and opens To do. */
export function TaskBar({ task, otherCount }: { task: Task; otherCount: number }) {
  const t = useTranslate();
  const colors = useColors();
  const { openTasks } = useAppNavigation();
  const { tone, icon, title, message } = useTaskText(task);
  const barTone = tone === 'unsent' ? 'info' : tone;
  const { background, foreground } = tones[barTone];
  const entryStyle = useSlotEntryStyle(barTone);
  useAnnouncement(title);
  return (
    <Touchable
      accessibilityHint={t('tasks.barHint')}
      style={[styles.bar, entryStyle, { backgroundColor: colors[background] }]}
      onPress={openTasks}
    >
      <Icon icon={icon} size={20} color={foreground} />
      <View style={layout.fill}>
        <Text variant="labelStrong" color={foreground} numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" color={foreground} numberOfLines={1}>
          {otherCount > 0 ? t('tasks.more', { count: otherCount }) : message.split('\n')[0]}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={20} color={foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
  },
});
