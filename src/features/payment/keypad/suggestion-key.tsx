import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { KEY_GAP } from '@/components/payment/amount-keypad';
import { Amount } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** A longer label takes a smaller text style, so that four keys fit at 360 dp. */
const MAX_LARGE_LABEL_LENGTH = 8;

export function KeyRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

type SuggestionKeyProps = {
  label: string;
  /** What the key results in, such as the change. */
  detail: string;
  isSelected?: boolean;
  isDisabled?: boolean;
  onPress(): void;
};

export function SuggestionKey({
  label,
  detail,
  isSelected = false,
  isDisabled = false,
  onPress,
}: SuggestionKeyProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const name = `${label} ${detail}`;
  const { background, foreground } = tones[isSelected ? 'inverse' : 'surface'];
  const borderColor = isSelected ? colors.inverse : colors.border;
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
      onPress={onPress}
    >
      <Amount
        variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'captionStrong' : 'labelStrong'}
        color={foreground}
      >
        {label}
      </Amount>
      <Amount variant="small" color={isSelected ? 'onInverseSecondary' : 'textSecondary'}>
        {detail}
      </Amount>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: KEY_GAP },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.field,
    borderWidth: 1,
  },
  disabled: { opacity: 0.4 },
});
