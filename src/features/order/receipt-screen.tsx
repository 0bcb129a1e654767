import { Text } from '@/ui/text';

export function ReceiptScreen() {
  return <Text>ReceiptScreen</Text>;
}
