import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { spacing } from '@/ui/tokens';
import type { TaskText } from './task-text';

type TaskSheetProps = { text: TaskText; onDismiss(): void; onClose(): void };

export function DetailsSheet({ text, onDismiss, onClose }: TaskSheetProps) {
  const t = useTranslate();
  return (
    <Sheet
      title={text.title}
      subtitle={text.message}
      footer={<Button icon={Check} label={t('tasks.actions.done')} onPress={onDismiss} />}
      onClose={onClose}
    >
      <ListCard>
        {text.details?.map((detail, index) => (
          <View key={index} accessible style={styles.detail}>
            <Text variant="strong">{detail.label}</Text>
            <Text variant="label" color="textSecondary">
              {detail.text}
            </Text>
          </View>
        ))}
      </ListCard>
    </Sheet>
  );
}

/** The register may have printed the order before it lost its data, and Send prints it again. */
export function EnterAgainSheet({
  text,
  onRestore,
  onDismiss,
  onClose,
}: TaskSheetProps & { onRestore(): void }) {
  const t = useTranslate();
  return (
    <Sheet
      title={t('tasks.enterAgain.title')}
      subtitle={text.title}
      footer={
        <>
          <Button tone="neutral" label={t('tasks.enterAgain.dismiss')} onPress={onDismiss} />
          <Button tone="unsent" label={t('tasks.enterAgain.restore')} onPress={onRestore} />
        </>
      }
      onClose={onClose}
    >
      <Text>{text.message}</Text>
      <Text color="textSecondary">{t('tasks.enterAgain.message')}</Text>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 2, paddingHorizontal: spacing.lg, paddingVertical: 10 },
});
