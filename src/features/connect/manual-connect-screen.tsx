import { Text } from '@/ui/text';

export function ManualConnectScreen() {
  return <Text>ManualConnectScreen</Text>;
}
