import { Text } from '@/ui/text';

export function PayScreen() {
  return <Text>PayScreen</Text>;
}
