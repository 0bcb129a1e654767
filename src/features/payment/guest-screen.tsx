import { Text } from '@/ui/text';

export function GuestScreen() {
  return <Text>GuestScreen</Text>;
}
