import { chunk } from 'es-toolkit/array/chunk';
import { StyleSheet, View } from 'react-native';
import { KEY_GAP } from '@/components/payment/amount-keypad';
import { useServices } from '@/components/providers/app-context';
import { useTranslate } from '@/i18n/translate-context';
import { useFontScale } from '@/ui/font-scale';
import { Amount, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { maxFontScales, radii, sizes, tones, type TextVariant } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const COLUMN_COUNT = 4;

export type Suggestion = {
  label: string;
  /** What the key results in, such as the change. */
  detail: string;
  isSelected: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

/** Returns the text style in which a label of scaledLength characters fits a key at 360 dp. */
function getLabelVariant(scaledLength: number): TextVariant {
  if (scaledLength <= 8) return 'labelStrong';
  return scaledLength <= 10.5 ? 'captionStrong' : 'smallStrong';
}

function SuggestionKey(props: Suggestion & { labelVariant: TextVariant }) {
  const { label, detail, isSelected, isDisabled, labelVariant, onPress } = props;
  const t = useTranslate();
  const { playHaptic } = useServices();
  const colors = useColors();
  const name = `${label} ${detail}`;
  const { background, foreground } = tones[isSelected ? 'inverse' : 'surface'];
  const borderColor = isSelected ? colors.inverse : colors.border;

  function handlePress() {
    playHaptic('light');
    onPress();
  }

  return (
    <Touchable
      // The role `button` has no selected state, so the label carries it.
      aria-label={isSelected ? t('payment.selected', { name }) : name}
      disabled={isDisabled}
      style={[
        styles.key,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background], borderColor },
      ]}
      onPress={handlePress}
    >
      <Amount variant={labelVariant} color={foreground}>
        {label}
      </Amount>
      <Text
        variant="small"
        color={isSelected ? 'onInverseSecondary' : 'textSecondary'}
        // A second line would move the keys above whenever the amounts change.
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={maxFontScales.tab}
      >
        {detail}
      </Text>
    </Touchable>
  );
}

/** Rows of COLUMN_COUNT keys. All labels have the text style that fits the longest. */
export function SuggestionKeys({ suggestions }: { suggestions: Suggestion[] }) {
  const maxLabelLength = Math.max(...suggestions.map(({ label }) => label.length));
  // The keys of a shorter row are wider.
  const columnRatio = Math.min(suggestions.length / COLUMN_COUNT, 1);
  const labelVariant = getLabelVariant(maxLabelLength * columnRatio * useFontScale());
  return (
    <View style={styles.grid}>
      {chunk(suggestions, COLUMN_COUNT).map((row, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {row.map((suggestion) => (
            <SuggestionKey key={suggestion.label} {...suggestion} labelVariant={labelVariant} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: KEY_GAP },
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: 2,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
});
