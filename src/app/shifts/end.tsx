export { EndShiftScreen as default } from '@/features/shift/end-shift-screen';
