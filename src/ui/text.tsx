import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useMaxFontScale } from './font-scale';
import { useColorStyles } from './theme';
import { maxFontScales, textStyles, type ColorName, type TextVariant } from './tokens';

type TextProps = NativeTextProps & { variant?: TextVariant; color?: ColorName };

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps) {
  const { textColors } = useColorStyles();
  const maxFontScale = useMaxFontScale();
  const isHeading = textStyles[variant].fontSize >= textStyles.heading.fontSize;
  return (
    <NativeText
      maxFontSizeMultiplier={
        isHeading ? Math.min(maxFontScale, maxFontScales.heading) : maxFontScale
      }
      style={[variantStyles[variant], textColors[color], style]}
      {...props}
    />
  );
}

/** A formatted amount or count on one line. Its font size decreases to fit the available width. */
export function Amount({ style, ...props }: TextProps) {
  return <Text numberOfLines={1} adjustsFontSizeToFit style={[styles.amount, style]} {...props} />;
}

const variantStyles = StyleSheet.create(textStyles);

const styles = StyleSheet.create({
  amount: { fontVariant: ['tabular-nums'], flexShrink: 0 },
});
