import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useServices } from '@/components/providers/app-context';
import { ChoiceButton, ChoiceGrid } from '@/ui/choice';
import { spacing } from '@/ui/tokens';
import { SettingRow } from './setting-row';

type SettingChoiceProps<Value> = {
  icon: LucideIcon;
  title: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel(value: Value): string;
  onSelect(value: Value): void;
};

/** Shows all of `values`, so that a waiter finds their language without reading the current one. */
export function SettingChoice<Value extends string>(props: SettingChoiceProps<Value>) {
  const { icon, title, values, selectedValue, getLabel, onSelect } = props;
  const { playHaptic } = useServices();

  function handlePress(value: Value) {
    playHaptic('light');
    onSelect(value);
  }

  return (
    <View>
      <SettingRow icon={icon} title={title} />
      <View style={styles.choices}>
        <ChoiceGrid role="radiogroup" label={title} choiceLabels={values.map(getLabel)}>
          {values.map((value) => (
            <ChoiceButton
              key={value}
              role="radio"
              label={getLabel(value)}
              isSelected={value === selectedValue}
              onPress={() => handlePress(value)}
            />
          ))}
        </ChoiceGrid>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
