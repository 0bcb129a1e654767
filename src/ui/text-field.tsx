import type { LucideIcon } from 'lucide-react-native';
import Search from 'lucide-react-native/icons/search';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTranslate } from '@/i18n/translate-context';
import { useMaxFontScale } from './font-scale';
import { Icon } from './icon';
import { layout, Row } from './row';
import { Text } from './text';
import { useColors, useColorStyles } from './theme';
import { radii, sizes, spacing, textStyles } from './tokens';
import { Touchable } from './touchable';
import { useAnnouncement } from './use-announcement';

type InputProps = Omit<ComponentProps<typeof TextInput>, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  style?: StyleProp<ViewStyle>;
};

type InputBoxProps = InputProps & { hasError?: boolean; icon?: LucideIcon; accessory?: ReactNode };

/** A field without a visible label. `placeholder` must then name it. */
export function InputBox({
  label,
  hasError,
  icon,
  accessory,
  style,
  ...inputProps
}: InputBoxProps) {
  const colors = useColors();
  const { backgrounds, borders, outlines, textColors } = useColorStyles();
  const maxFontScale = useMaxFontScale();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      style={[
        styles.box,
        backgrounds.surface,
        borders.border,
        (hasError || isFocused) && outlines[hasError ? 'error' : 'primary'],
        style,
      ]}
    >
      {icon && <Icon icon={icon} size={20} color="textSecondary" />}
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.textSecondary}
        maxFontSizeMultiplier={maxFontScale}
        cursorColor={colors.primary}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, inputProps.multiline && styles.multiline, textColors.text]}
        {...inputProps}
      />
      {accessory}
    </Row>
  );
}

export function FieldError({ error }: { error?: string }) {
  useAnnouncement(error ?? null);
  if (error === undefined) return null;
  return (
    <Text role="alert" variant="label" color="error" style={styles.inset}>
      {error}
    </Text>
  );
}

type TextFieldProps = InputProps & {
  error?: string;
  /** If true, renders the error border even without `error`. */
  isInvalid?: boolean;
  /** Text to the right of `label`, such as a character count. */
  detail?: string;
};

export function TextField({ error, isInvalid, detail, style, ...inputProps }: TextFieldProps) {
  return (
    <View style={[styles.field, style]}>
      <Row style={styles.inset}>
        <Text variant="label" color="textSecondary" style={layout.fill}>
          {inputProps.label}
        </Text>
        {detail !== undefined && (
          <Text variant="label" color="textSecondary">
            {detail}
          </Text>
        )}
      </Row>
      <InputBox
        hasError={error !== undefined || isInvalid}
        style={styles.largeBox}
        {...inputProps}
      />
      <FieldError error={error} />
    </View>
  );
}

type SearchFieldProps = InputProps & { value: string; onChangeText(text: string): void };

export function SearchField({ onChangeText, ...props }: SearchFieldProps) {
  const t = useTranslate();
  // A glyph, because the first keystroke mounts it: an icon has three times as many components.
  const clearButton = (
    <Touchable
      aria-label={t('common.clearSearch')}
      style={styles.clearButton}
      onPress={() => onChangeText('')}
    >
      <Text color="textSecondary" maxFontSizeMultiplier={1.2} style={styles.clearSign}>
        ×
      </Text>
    </Touchable>
  );
  return (
    <InputBox
      icon={Search}
      placeholder={props.label}
      accessory={props.value !== '' && clearButton}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      onChangeText={onChangeText}
      {...props}
    />
  );
}

const { fontFamily, fontSize, letterSpacing } = textStyles.body;

const styles = StyleSheet.create({
  field: { gap: 6 },
  inset: { paddingHorizontal: spacing.xs },
  box: { paddingLeft: 14, borderRadius: radii.field, borderWidth: 1 },
  clearButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
  },
  clearSign: { fontSize: 28, lineHeight: 32, marginTop: -4 },
  largeBox: { minHeight: sizes.button },
  // No lineHeight: it moves the text of a single-line input off center on iOS.
  input: {
    fontFamily,
    fontSize,
    letterSpacing,
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    paddingLeft: 0,
    paddingRight: spacing.sm,
  },
  // A multiline input aligns its text at the top, so this padding centers a single line.
  multiline: { paddingVertical: 14 },
});
