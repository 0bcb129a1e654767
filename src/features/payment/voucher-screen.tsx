import { Text } from '@/ui/text';

export function VoucherScreen() {
  return <Text>VoucherScreen</Text>;
}
