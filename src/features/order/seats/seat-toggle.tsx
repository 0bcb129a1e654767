import Armchair from 'lucide-react-native/icons/armchair';
import { useTranslate } from '@/i18n/translate-context';
import { useIsTablet } from '@/ui/theme';
import { ToolButton } from '@/ui/tool-button';

/** The seat that a product tap orders for. Without `seatNumber`, that is the whole table. */
export type SeatSelection = { isOn: boolean; seatNumber?: number };

type SeatToggleProps = { isOn: boolean; onChange(selection: SeatSelection): void };

/** Turning seats off leaves the seats of the entered lines unchanged. */
export function SeatToggle({ isOn, onChange }: SeatToggleProps) {
  const t = useTranslate();
  const label = t('order.seats.title');
  return (
    <ToolButton
      role="switch"
      icon={Armchair}
      label={label}
      text={useIsTablet() ? label : undefined}
      isOn={isOn}
      onPress={() => onChange(isOn ? { isOn: false } : { isOn: true, seatNumber: 1 })}
    />
  );
}
