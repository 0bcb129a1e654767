export { AddItemsScreen as default } from '@/features/order/add-items-screen';
