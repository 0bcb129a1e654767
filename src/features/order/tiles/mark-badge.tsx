import { StyleSheet } from 'react-native';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { tones, type Tone } from '@/ui/tokens';

/** `label` replaces `text` for screen readers. */
export type Mark = { text: string; label?: string; tone: Tone };

export function MarkBadge({ mark }: { mark: Mark }) {
  const colors = useColors();
  const { background, foreground } = tones[mark.tone];
  return (
    <Text
      variant="smallStrong"
      color={foreground}
      style={[styles.mark, { backgroundColor: colors[background] }]}
    >
      {mark.text}
    </Text>
  );
}

const styles = StyleSheet.create({
  mark: {
    flexShrink: 1,
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderRadius: 9,
    overflow: 'hidden',
  },
});
