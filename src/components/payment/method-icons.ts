import type { LucideIcon } from 'lucide-react-native';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Nfc from 'lucide-react-native/icons/nfc';
import Ticket from 'lucide-react-native/icons/ticket';
import type { PaymentMethod } from '@/domain/payment/payment';

export const METHOD_ICONS: Record<PaymentMethod, LucideIcon> = {
  cash: Banknote,
  debit: Nfc,
  credit: CreditCard,
  voucher: Ticket,
};
