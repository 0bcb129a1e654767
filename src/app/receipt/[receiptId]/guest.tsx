export { GuestScreen as default } from '@/features/payment/guest-screen';
