import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { Amount, Text } from './text';
import { useColorStyles } from './theme';
import { radii, sizes, tones, type ColorName, type Tone } from './tokens';
import { Touchable } from './touchable';
import { useStableCallback } from './use-stable-callback';

type StepButtonProps = {
  sign: string;
  label: string;
  color: ColorName;
  isDisabled: boolean;
  onPress(): void;
};

function StepButton({ sign, label, color, isDisabled, onPress }: StepButtonProps) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isDisabled && styles.disabled]}
      onPress={onPress}
    >
      <Text color={color} maxFontSizeMultiplier={1.2} style={styles.sign}>
        {sign}
      </Text>
    </Touchable>
  );
}

type StepperProps = PropsWithChildren<{
  value: number;
  min: number;
  max: number;
  tone?: Tone;
  /** The accessible names of the buttons. Set them if a screen has several steppers. */
  labels?: { decrease: string; increase: string };
  onChange(value: number): void;
}>;

/** A decrement and an increment button around `value`, or around `children` that edit it. */
export function Stepper({
  value,
  min,
  max,
  tone = 'neutral',
  labels,
  onChange,
  children,
}: StepperProps) {
  const t = useTranslate();
  const { backgrounds } = useColorStyles();
  const { background, foreground } = tones[tone];
  const stepValue = useStableCallback((step: number) => onChange(value + step));
  return (
    <View style={[styles.stepper, backgrounds[background]]}>
      <StepButton
        sign="−"
        label={labels?.decrease ?? t('common.decrease')}
        color={foreground}
        isDisabled={value <= min}
        onPress={() => stepValue(-1)}
      />
      {children ?? (
        <Amount variant="strong" color={foreground} style={styles.value}>
          {value}
        </Amount>
      )}
      <StepButton
        sign="+"
        label={labels?.increase ?? t('common.increase')}
        color={foreground}
        isDisabled={value >= max}
        onPress={() => stepValue(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', borderRadius: radii.field },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  disabled: { opacity: 0.3 },
  sign: { fontSize: 24, lineHeight: 28, marginTop: -3 },
  value: { minWidth: 24, textAlign: 'center' },
});
