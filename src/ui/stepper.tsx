import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './icon-button';
import { Row } from './row';
import { radii } from './tokens';

type StepperProps = PropsWithChildren<{
  value: number;
  min: number;
  max: number;
  onChange(value: number): void;
}>;

/** A decrement and an increment button around `children`, which display or edit the value. */
export function Stepper({ value, min, max, onChange, children }: StepperProps) {
  const { t } = useTranslation();
  const buttonProps = { background: 'surfaceMuted', style: styles.button } as const;
  return (
    <Row>
      <IconButton
        {...buttonProps}
        icon={Minus}
        label={t('common.decrease')}
        isDisabled={value <= min}
        onPress={() => onChange(value - 1)}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        {...buttonProps}
        icon={Plus}
        label={t('common.increase')}
        isDisabled={value >= max}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { minWidth: 96, minHeight: 64, borderRadius: radii.field },
  value: { flex: 1, alignItems: 'center' },
});
