export { VoucherScreen as default } from '@/features/payment/voucher/voucher-screen';
