import { Text } from '@/ui/text';

export function ConnectScreen() {
  return <Text>ConnectScreen</Text>;
}
