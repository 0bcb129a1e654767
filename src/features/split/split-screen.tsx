import { Text } from '@/ui/text';

export function SplitScreen() {
  return <Text>SplitScreen</Text>;
}
