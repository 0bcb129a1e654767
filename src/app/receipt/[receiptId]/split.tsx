export { SplitScreen as default } from '@/features/split/split-screen';
