import Play from 'lucide-react-native/icons/play';
import QrCode from 'lucide-react-native/icons/qr-code';
import Wifi from 'lucide-react-native/icons/wifi';
import { useTranslate } from '@/i18n/translate-context';
import { ListCard } from '@/ui/card';
import { TopicRow } from '@/ui/topic-row';

const TOPICS = [
  { key: 'code', icon: QrCode },
  { key: 'network', icon: Wifi },
  { key: 'demo', icon: Play },
] as const;

export function PairingHelp() {
  const t = useTranslate();
  return (
    <ListCard>
      {TOPICS.map(({ key, icon }) => (
        <TopicRow key={key} icon={icon} {...t(`connect.help.${key}`, { returnObjects: true })} />
      ))}
    </ListCard>
  );
}
