import { OrderScreen } from './order-screen';

export function AddItemsScreen() {
  return <OrderScreen phonePane="menu" />;
}
