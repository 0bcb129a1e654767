import { sumBy } from 'es-toolkit/math/sumBy';
import type { LucideIcon } from 'lucide-react-native';
import { Fragment, use, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { LineNote } from '@/components/lines/line-summary';
import { Button } from '@/ui/button';
import { CardSegment, type SegmentPosition } from '@/ui/card-segment';
import { useFontScale } from '@/ui/font-scale';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useColors, useIsNarrow } from '@/ui/theme';
import { maxFontScales, radii, sizes, spacing, type ColorName } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { keepStatusTogether } from './title-wrapping';
import { PinItemsContext } from './use-pinned-items';

const MIN_TEXT_WIDTH = 140;
/** A longer message would take more than three lines beside the button. */
const MAX_INLINE_MESSAGE_LENGTH = 70;

/** `note` is the guest's note about the dish in `text`. */
export type RowMessage = { text: string; note?: string };

type RowLayoutProps = SegmentPosition & {
  icon: LucideIcon;
  iconColors: { background: ColorName; foreground: ColorName };
  title: string;
  messages: RowMessage[];
  details?: ReactNode;
  button?: ComponentProps<typeof Button> & { label: string };
  /** Called on a press of the text. */
  onPress?(): void;
  /** The content after `button`. */
  children?: ReactNode;
};

export function RowLayout(props: RowLayoutProps) {
  const { icon, iconColors, title, messages, details, button, onPress, children, ...position } =
    props;
  const colors = useColors();
  const pinItems = use(PinItemsContext);
  const fontScale = useFontScale();
  const isNarrow = useIsNarrow();
  const isStacked =
    details !== undefined ||
    sumBy(messages, ({ text }) => text.length) > MAX_INLINE_MESSAGE_LENGTH ||
    fontScale > maxFontScales.bar;
  const textStyle = [
    styles.text,
    { minWidth: isStacked ? '75%' : MIN_TEXT_WIDTH * fontScale } as const,
  ];
  const content = (
    <>
      <Text variant="labelStrong">{keepStatusTogether(title, fontScale)}</Text>
      {messages.map(({ text, note = '' }, index) => (
        <Fragment key={index}>
          <Text variant="caption" color="textSecondary">
            {text}
          </Text>
          <LineNote note={note} />
        </Fragment>
      ))}
      {details}
    </>
  );
  return (
    <CardSegment {...position} style={styles.row}>
      <View style={[styles.icon, { backgroundColor: colors[iconColors.background] }]}>
        <Icon icon={icon} size={20} color={iconColors.foreground} />
      </View>
      {onPress ? (
        <Touchable style={textStyle} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={textStyle}>
          {content}
        </View>
      )}
      {button && (
        <Button
          key={button.label}
          isCompact
          {...button}
          icon={isNarrow ? undefined : button.icon}
          accessibleLabel={`${button.label}: ${title}`}
          style={styles.button}
          onPress={() => {
            pinItems();
            button.onPress();
          }}
        />
      )}
      {children}
    </CardSegment>
  );
}

const styles = StyleSheet.create({
  // With large or long text, the button wraps below the text.
  row: {
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  icon: {
    alignSelf: 'flex-start',
    marginTop: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radii.field,
  },
  text: { flex: 1, justifyContent: 'center', minHeight: sizes.touchTarget },
  button: { minWidth: 80, paddingHorizontal: spacing.md },
});
