export { NotFoundScreen as default } from '@/components/navigation/fallback-screens';
