export { NotFoundScreen as default } from '@/components/fallback-screens';
