import Flame from 'lucide-react-native/icons/flame';
import { LineSummary } from '@/components/lines/line-summary';
import type { ReceiptLine } from '@/domain/order/receipt';
import { useTranslate } from '@/i18n/translate-context';
import { Button } from '@/ui/button';
import { ListCard } from '@/ui/card';
import { Sheet } from '@/ui/sheet';

type RestoredCourseSheetProps = {
  lines: ReceiptLine[];
  canFire: boolean;
  onFire(): void;
  onClose(): void;
};

/** A backup can hold `lines` that the register has fired since, and Fire prints them again. */
export function RestoredCourseSheet({ lines, canFire, onFire, onClose }: RestoredCourseSheetProps) {
  const t = useTranslate();
  return (
    <Sheet
      title={t('service.restored.title')}
      subtitle={t('service.restored.message')}
      footer={
        <>
          <Button tone="neutral" label={t('service.restored.keep')} onPress={onClose} />
          <Button
            icon={Flame}
            label={t('service.restored.fire')}
            isDisabled={!canFire}
            onPress={onFire}
          />
        </>
      }
      onClose={onClose}
    >
      <ListCard>
        {lines.map((line) => (
          <LineSummary key={line.id} line={line} />
        ))}
      </ListCard>
    </Sheet>
  );
}
