import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { IconBox } from './icon-box';
import { Row } from './row';
import { Text } from './text';
import { spacing } from './tokens';

type TopicRowProps = { icon: LucideIcon; title: string; text: string };

/** A row of a ListCard that explains one topic. */
export function TopicRow({ icon, title, text }: TopicRowProps) {
  return (
    <Row style={styles.row}>
      <IconBox icon={icon} />
      <View style={styles.texts}>
        <Text role="heading" variant="strong">
          {title}
        </Text>
        <Text variant="label" color="textSecondary">
          {text}
        </Text>
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-start', gap: spacing.md, padding: spacing.md },
  texts: { flex: 1, gap: 2 },
});
