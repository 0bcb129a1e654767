import { StyleSheet, View } from 'react-native';
import { Amount } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { radii } from '@/ui/tokens';

/** Fixed, so that the controls beside the count never move. A long count scales down. */
const UNSENT_COUNT_WIDTH = 36;

export function UnsentCount({ text }: { text: string }) {
  const colors = useColors();
  return (
    <View style={[styles.count, { backgroundColor: colors.info }]}>
      <Amount
        variant={text.length > 3 ? 'small' : 'labelStrong'}
        color="onInfo"
        maxFontSizeMultiplier={1.2}
      >
        {text}
      </Amount>
    </View>
  );
}

const styles = StyleSheet.create({
  count: {
    alignItems: 'center',
    justifyContent: 'center',
    width: UNSENT_COUNT_WIDTH,
    minHeight: 32,
    borderRadius: radii.quantity,
  },
});
