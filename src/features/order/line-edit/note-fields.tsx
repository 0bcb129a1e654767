import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAppState } from '@/components/providers/app-context';
import { appendNote, normalizeNote } from '@/domain/order/line-input';
import { MAX_NOTE_LENGTH } from '@/domain/primitives';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { sizes, spacing } from '@/ui/tokens';
import type { LineForm } from './use-line-form';

export function NoteField({ productId, form }: { productId: string; form: LineForm }) {
  const { t } = useTranslation();
  const recentNotes = useAppState((state) => state.history[productId]?.recentNotes) ?? [];
  const { note } = form.values;
  return (
    <>
      <TextField
        multiline
        numberOfLines={3}
        textAlignVertical="top"
        label={t('order.edit.note')}
        detail={`${normalizeNote(note).length}/${MAX_NOTE_LENGTH}`}
        value={note}
        error={form.errors.note}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => form.changeValues({ note: text })}
      />
      {recentNotes.length > 0 && (
        <Row style={styles.chips}>
          {recentNotes.map((recentNote) => (
            <Chip
              key={recentNote}
              icon={RotateCcwClock}
              label={recentNote}
              onPress={() => form.changeValues({ note: appendNote(note, recentNote) })}
            />
          ))}
        </Row>
      )}
    </>
  );
}

/** Has the same height at every qty, so the stepper above it never moves. */
export function NoteScopeField({ form }: { form: LineForm }) {
  const { t } = useTranslation();
  const count = form.qty ?? 1;
  return (
    <Row style={styles.scope}>
      <Text variant="label" color="textSecondary" style={layout.fill}>
        {t('order.edit.scope')}
      </Text>
      {count > 1 ? (
        <Row role="radiogroup" aria-label={t('order.edit.scope')}>
          {(['one', 'all'] as const).map((scope) => (
            <Chip
              key={scope}
              role="radio"
              label={t(scope === 'one' ? 'order.edit.scopeOne' : 'order.edit.scopeAll', {
                count,
              })}
              isSelected={scope === form.values.scope}
              onPress={() => form.changeValues({ scope })}
            />
          ))}
        </Row>
      ) : (
        <Text variant="labelStrong">{t('order.edit.scopeSingle')}</Text>
      )}
    </Row>
  );
}

/** Read-only, so that a note never looks delivered when it is not. */
export function SentNote({ note }: { note: string }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.sentNote}>
      <Icon icon={Lock} size={18} color="textSecondary" />
      <View style={layout.fill}>
        {note !== '' && <Text variant="item">{note}</Text>}
        <Text variant="caption" color="textSecondary">
          {t('order.edit.noteReadOnly')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap' },
  scope: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
  sentNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
