import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import { useTaskButton } from '@/components/tasks/use-task-button';
import { useTaskText } from '@/components/tasks/use-task-text';
import type { Task } from '@/domain/task';
import { selectCanWrite } from '@/state/selectors/status-selectors';
import { Button } from '@/ui/button';
import { CardSegment, type SegmentPosition } from '@/ui/card-segment';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, spacing, tones } from '@/ui/tokens';

const VISIBLE_DETAIL_COUNT = 3;
const MIN_TEXT_WIDTH = 120;

export function TaskRow({ task, ...position }: SegmentPosition & { task: Task }) {
  const { t } = useTranslation();
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const canWrite = useAppState(selectCanWrite);
  const text = useTaskText(task);
  const { button, sheet } = useTaskButton(task, text, VISIBLE_DETAIL_COUNT);
  const { tone, icon, title, message, details = [], action } = text;
  const { background, foreground } = tones[tone];
  const hiddenCount = details.length - VISIBLE_DETAIL_COUNT;

  return (
    <CardSegment {...position} style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors[background] }]}>
        <Icon icon={icon} size={20} color={foreground} />
      </View>
      <View accessible style={[styles.text, { minWidth: MIN_TEXT_WIDTH * fontScale }]}>
        <Text variant="labelStrong">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
        {details.slice(0, VISIBLE_DETAIL_COUNT).map((detail, index) => (
          <Text
            key={index}
            variant="caption"
            numberOfLines={hiddenCount > 0 ? 1 : undefined}
            style={styles.detail}
          >
            {detail}
          </Text>
        ))}
        {hiddenCount > 0 && (
          <Text variant="caption" color="textSecondary" style={styles.detail}>
            {t('tasks.more', { count: hiddenCount })}
          </Text>
        )}
      </View>
      {button && (
        <Button
          key={button.label}
          isCompact
          {...button}
          accessibleLabel={`${button.label}: ${title}`}
          isDisabled={action?.type === 'send' && !canWrite}
          style={styles.button}
        />
      )}
      {sheet}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  // With large text, the button wraps below the text.
  row: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  icon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.field,
  },
  text: { flex: 1 },
  detail: { marginTop: spacing.xs },
  button: { paddingHorizontal: spacing.md },
});
