export { PayScreen as default } from '@/features/payment/pay-screen';
