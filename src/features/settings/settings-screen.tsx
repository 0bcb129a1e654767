import { Text } from '@/ui/text';

export function SettingsScreen() {
  return <Text>SettingsScreen</Text>;
}
