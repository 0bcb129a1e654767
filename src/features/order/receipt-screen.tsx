import { OrderScreen } from './order-screen';

export function ReceiptScreen() {
  return <OrderScreen phonePane="receipt" />;
}
