import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslate } from '@/i18n/translate-context';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

type DataLossSheetProps = {
  title: string;
  message: string;
  warningTitle: string;
  /** One description for each kind of data that `onConfirm` deletes or hides. */
  warnings: string[];
  confirmLabel: string;
  onConfirm(): void;
  onClose(): void;
};

export function DataLossSheet(props: DataLossSheetProps) {
  const { title, message, warningTitle, warnings, confirmLabel, onConfirm, onClose } = props;
  const t = useTranslate();
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button tone="error" label={confirmLabel} onPress={onConfirm} />
          <Button tone="neutral" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {warnings.length > 0 && (
        <Banner
          tone="warning"
          icon={TriangleAlert}
          title={warningTitle}
          message={warnings.join('\n')}
        />
      )}
    </Sheet>
  );
}
