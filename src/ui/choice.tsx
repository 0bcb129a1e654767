import { Children, createContext, use, type PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { radii, sizes, spacing, tones } from './tokens';
import { Touchable } from './touchable';

const GAP = 6;
const MAX_THREE_COLUMN_FONT_SCALE = 1.1;
const MAX_THREE_COLUMN_LABEL_LENGTH = 12;
/** Such a word would break in a column of a small phone. */
const LONG_WORD = /\S{12}/;

/** True if a label of the grid matches LONG_WORD. All of its labels then take the smaller style. */
const HasLongWordContext = createContext(false);

type ChoiceGridProps = PropsWithChildren<{
  label: string;
  role: 'group' | 'radiogroup';
  /** The labels of `children`, which determine the number of columns and the text style. */
  choiceLabels: string[];
}>;

function getCellStyle(choiceLabels: string[], fontScale: number) {
  if (fontScale > MAX_THREE_COLUMN_FONT_SCALE) {
    return choiceLabels.length === 3 ? styles.full : styles.half;
  }
  const hasLongLabel = choiceLabels.some(({ length }) => length > MAX_THREE_COLUMN_LABEL_LENGTH);
  return hasLongLabel || [2, 4].includes(choiceLabels.length) ? styles.half : styles.third;
}

/** Lays ChoiceButtons out in up to three equal columns. In two, an odd last one fills its row. */
export function ChoiceGrid({ label, role, choiceLabels, children }: ChoiceGridProps) {
  const { fontScale } = useWindowDimensions();
  const cellStyle = getCellStyle(choiceLabels, fontScale);
  return (
    <View role={role} aria-label={label} style={styles.grid}>
      <HasLongWordContext value={choiceLabels.some((text) => LONG_WORD.test(text))}>
        {Children.map(children, (child) => (
          <View style={[styles.cell, cellStyle]}>{child}</View>
        ))}
      </HasLongWordContext>
    </View>
  );
}

type ChoiceButtonProps = PropsWithChildren<{
  role: 'radio' | 'checkbox' | 'button';
  label: string;
  /** Below `label`, such as a surcharge. */
  detail?: string;
  /** Follows `label` and `detail` for screen readers, who do not hear `children`. */
  accessibleDetail?: string;
  isSelected?: boolean;
  /** The choice also submits its form. */
  isPrimary?: boolean;
  isDisabled?: boolean;
  onPress(): void;
}>;

export function ChoiceButton({
  role,
  label,
  detail,
  accessibleDetail,
  isSelected = false,
  isPrimary = false,
  isDisabled = false,
  onPress,
  children,
}: ChoiceButtonProps) {
  const colors = useColors();
  const labelVariant = use(HasLongWordContext) ? 'captionStrong' : 'labelStrong';
  const idleTone = isPrimary ? 'unsent' : 'surface';
  const { background, foreground } = tones[isSelected ? 'inverse' : idleTone];
  return (
    <Touchable
      role={role}
      aria-label={[label, detail, accessibleDetail].filter(Boolean).join(', ')}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      isRepeatable={!isPrimary}
      style={[
        styles.button,
        isPrimary && styles.primary,
        isDisabled && styles.disabled,
        {
          backgroundColor: colors[background],
          borderColor: colors[background === 'surface' ? 'border' : background],
        },
      ]}
      onPress={onPress}
    >
      <Text variant={isPrimary ? 'strong' : labelVariant} color={foreground} style={styles.text}>
        {label}
      </Text>
      {Boolean(detail) && (
        <Text variant="small" color={foreground}>
          {detail}
        </Text>
      )}
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  cell: { padding: GAP / 2 },
  full: { width: '100%' },
  half: { width: '50%', flexGrow: 1 },
  third: { width: '33.33%' },
  button: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 2,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  primary: { minHeight: sizes.button, borderRadius: radii.card },
  disabled: { opacity: 0.4 },
  text: { textAlign: 'center' },
});
