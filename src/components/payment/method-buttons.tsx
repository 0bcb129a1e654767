import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PAYMENT_METHODS, type PaymentMethod } from '@/domain/payment/payment';
import { Icon } from '@/ui/icon';
import { ButtonRow } from '@/ui/row';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii, sizes, spacing, tones } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { METHOD_ICONS } from './method-icons';

type MethodButtonsProps = {
  /** The method of the part that is being entered. */
  currentMethod?: PaymentMethod;
  isDisabled?: boolean;
  onSelect(method: PaymentMethod): void;
};

export function MethodButtons({ currentMethod, isDisabled = false, onSelect }: MethodButtonsProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <ButtonRow>
      {PAYMENT_METHODS.map((method) => {
        const { background, foreground } = tones[method === currentMethod ? 'primary' : 'success'];
        return (
          <Touchable
            key={method}
            disabled={isDisabled}
            isRepeatable={false}
            style={[
              styles.button,
              { backgroundColor: colors[background] },
              isDisabled && styles.disabled,
            ]}
            onPress={() => onSelect(method)}
          >
            <Icon icon={METHOD_ICONS[method]} size={20} color={foreground} />
            <Text variant="captionStrong" color={foreground}>
              {t(`common.methods.${method}`)}
            </Text>
          </Touchable>
        );
      })}
    </ButtonRow>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    minHeight: sizes.button,
    paddingVertical: spacing.xs,
    borderRadius: radii.field,
  },
  disabled: { opacity: 0.4 },
});
