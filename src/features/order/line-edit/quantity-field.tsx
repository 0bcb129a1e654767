import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_QTY } from '@/domain/primitives';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { sizes, spacing, textStyles } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import type { EditedLine, LineForm } from './use-line-form';

type QuantityFieldProps = { line: EditedLine; form: LineForm; onRemove(): void };

export function QuantityField({ line, form, onRemove }: QuantityFieldProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const error = form.errors.qtyText;
  const qty = form.qty ?? line.qty;
  useAnnouncement(error ?? `${t('order.edit.qty')} ${qty}`);

  function getHint() {
    const addedQty = line.kind === 'sent' ? qty - line.sentQty : 0;
    if (addedQty > 0) return t('order.edit.qtyRaised', { count: addedQty });
    if (addedQty < 0) return t('order.edit.qtyReduced', { count: -addedQty });
    if (line.maxQty < MAX_QTY) return t('order.edit.qtySoldOut', { max: line.maxQty });
    return t('order.edit.qtyHint');
  }

  function handleStep(nextQty: number) {
    if (nextQty === 0) onRemove();
    else form.changeValues({ qtyText: String(nextQty) });
  }

  return (
    <View style={styles.field}>
      <Stepper value={qty} min={form.minQty} max={line.maxQty} onChange={handleStep}>
        <TextInput
          aria-label={t('order.edit.qty')}
          value={form.values.qtyText}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={1.2}
          cursorColor={colors.primary}
          style={[styles.input, { color: error ? colors.error : colors.text }]}
          onChangeText={(qtyText) => form.changeValues({ qtyText })}
        />
      </Stepper>
      {/* Always present: the sheet grows upwards, so a new text line would move the stepper. */}
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        color={error ? 'error' : 'textSecondary'}
        style={styles.hint}
      >
        {error ?? getHint()}
      </Text>
    </View>
  );
}

const { fontFamily, fontSize } = textStyles.display;

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  input: {
    fontFamily,
    fontSize,
    fontVariant: ['tabular-nums'],
    width: '100%',
    minHeight: sizes.button,
    padding: 0,
    textAlign: 'center',
  },
  hint: { textAlign: 'center' },
});
