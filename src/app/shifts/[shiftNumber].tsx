export { PastShiftScreen as default } from '@/features/shift/past-shift-screen';
