export { PastShiftsScreen as default } from '@/features/shift/past-shifts-screen';
