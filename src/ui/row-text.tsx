import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from './text';

type RowTextProps = { title: string; detail: string | undefined; style: StyleProp<ViewStyle> };

/** The text of a row in a ListCard: `title`, with `detail` below it. */
export function RowText({ title, detail, style }: RowTextProps) {
  return (
    <View style={style}>
      <Text variant="item">{title}</Text>
      {detail !== undefined && (
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}
