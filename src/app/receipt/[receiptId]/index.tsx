export { ReceiptScreen as default } from '@/features/order/receipt-screen';
