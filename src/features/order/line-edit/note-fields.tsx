import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Lock from 'lucide-react-native/icons/lock';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { StyleSheet, View } from 'react-native';
import { LineNote, LineOptions } from '@/components/lines/line-summary';
import { useAppState } from '@/components/providers/app-context';
import type { Line } from '@/domain/order/line';
import { appendNote, normalizeNote } from '@/domain/order/line-input';
import { MAX_NOTE_LENGTH } from '@/domain/primitives';
import { useTranslate } from '@/i18n/translate-context';
import { Card } from '@/ui/card';
import { Chip } from '@/ui/chip';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { layout, Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { InputBox } from '@/ui/text-field';
import { spacing } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import type { LineForm } from './use-line-form';

/** The characters that fit one line of the field on a small phone. */
const LINE_LENGTH = 28;
const MIN_COUNTED_LENGTH = 80;

export function NoteField({ productId, form }: { productId: string; form: LineForm }) {
  const t = useTranslate();
  const recentNotes = useAppState((state) => state.history[productId]?.recentNotes) ?? [];
  const { note } = form.values;
  const { length } = normalizeNote(note);
  const lineCount = Math.max(Math.ceil((note.length * useFontScale()) / LINE_LENGTH), 1);
  const error = form.errors.note;
  useAnnouncement(error ?? null);
  return (
    <View style={styles.field}>
      <InputBox
        multiline
        icon={MessageSquareText}
        label={t('order.edit.note')}
        placeholder={t('order.edit.note')}
        numberOfLines={lineCount}
        value={note}
        hasError={error !== undefined}
        enterKeyHint="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(text) => form.changeValues({ note: text })}
      />
      {length >= MIN_COUNTED_LENGTH && (
        <Row>
          <Text role="alert" variant="caption" color="error" style={layout.fill}>
            {error}
          </Text>
          <Text variant="caption" color="textSecondary">{`${length}/${MAX_NOTE_LENGTH}`}</Text>
        </Row>
      )}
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
    </View>
  );
}

/** Read-only, so that a note never looks delivered when it is not. */
export function SentNote({ line }: { line: Line }) {
  const t = useTranslate();
  return (
    <Card style={styles.sentNote}>
      <Icon icon={Lock} size={18} color="textSecondary" />
      <View style={layout.fill}>
        <LineOptions line={line} />
        <LineNote note={line.note} />
        <Text variant="caption" color="textSecondary">
          {t('order.edit.noteReadOnly')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  chips: { flexWrap: 'wrap' },
  field: { gap: spacing.sm },
  sentNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
});
