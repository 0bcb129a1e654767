import { StyleSheet, TextInput, View } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { Chip } from '@/ui/chip';
import { useFontScale } from '@/ui/font-scale';
import { layout, Row } from '@/ui/row';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { maxFontScales, sizes, textStyles } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';
import type { EditedLine, LineForm } from './use-line-form';

const THREE_DIGIT_WIDTH = 34;

/** Chooses the units that get the changes. */
function ScopeField({ form, count }: { form: LineForm; count: number }) {
  const t = useTranslate();
  return (
    <Row role="radiogroup" aria-label={t('order.edit.scope')} style={styles.scope}>
      {(['all', 'one'] as const).map((scope) => (
        <Chip
          key={scope}
          role="radio"
          label={t(scope === 'one' ? 'order.edit.scopeOne' : 'order.edit.scopeAll', { count })}
          isSelected={scope === form.values.scope}
          onPress={() => form.changeValues({ scope })}
        />
      ))}
    </Row>
  );
}

type QuantityLabelProps = { addedQty: number; needsReason: boolean; error: string | undefined };

function QuantityLabel({ addedQty, needsReason, error }: QuantityLabelProps) {
  const t = useTranslate();
  const reducedKey = needsReason ? 'order.edit.qtyReducedBecause' : 'order.edit.qtyReduced';
  const hintKey = addedQty > 0 ? 'order.edit.qtyRaised' : reducedKey;
  const hint = addedQty === 0 ? undefined : t(hintKey, { count: Math.abs(addedQty) });
  return (
    <View style={layout.fill}>
      <Text variant="item">{t('order.edit.qty')}</Text>
      {(error ?? hint) !== undefined && (
        <Text
          role={error ? 'alert' : undefined}
          variant="caption"
          color={error || addedQty < 0 ? 'error' : 'info'}
        >
          {error ?? hint}
        </Text>
      )}
    </View>
  );
}

type QuantityFieldProps = { line: EditedLine; form: LineForm; onRemove(): void };

/** One row whose height does not depend on the qty, so the stepper never moves. */
export function QuantityField({ line, form, onRemove }: QuantityFieldProps) {
  const t = useTranslate();
  const colors = useColors();
  const width = Math.max(sizes.touchTarget, THREE_DIGIT_WIDTH * useFontScale());
  const error = form.errors.qtyText;
  const qty = form.qty ?? line.qty;
  // From any typed number above the limit, a decrement leads to `line.maxQty`.
  const stepperValue = Number(form.values.qtyText) > line.maxQty ? line.maxQty + 1 : qty;
  useAnnouncement(error ?? `${t('order.edit.qty')} ${qty}`);

  function handleStep(nextQty: number) {
    if (nextQty === 0) onRemove();
    else form.changeValues({ qtyText: String(nextQty) });
  }

  return (
    <Row>
      {line.kind !== 'sent' && qty > 1 && !error ? (
        <ScopeField form={form} count={qty} />
      ) : (
        <QuantityLabel
          addedQty={line.kind === 'sent' ? qty - line.sentLine.qty : 0}
          needsReason={form.errors.reasonId !== undefined}
          error={error}
        />
      )}
      <Stepper value={stepperValue} min={form.minQty} max={line.maxQty} onChange={handleStep}>
        <TextInput
          aria-label={t('order.edit.qty')}
          value={form.values.qtyText}
          inputMode="numeric"
          selectTextOnFocus
          maxFontSizeMultiplier={maxFontScales.text}
          cursorColor={colors.primary}
          style={[styles.input, { width, color: error ? colors.error : colors.text }]}
          onChangeText={(qtyText) => form.changeValues({ qtyText })}
        />
      </Stepper>
    </Row>
  );
}

const { fontFamily, fontSize } = textStyles.strong;

const styles = StyleSheet.create({
  scope: { flex: 1, flexWrap: 'wrap', gap: 6 },
  input: {
    fontFamily,
    fontSize,
    fontVariant: ['tabular-nums'],
    minHeight: sizes.touchTarget,
    padding: 0,
    textAlign: 'center',
  },
});
