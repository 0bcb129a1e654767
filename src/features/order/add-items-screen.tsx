import { Text } from '@/ui/text';

export function AddItemsScreen() {
  return <Text>AddItemsScreen</Text>;
}
