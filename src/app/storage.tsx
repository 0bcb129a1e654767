export { StorageErrorScreen as default } from '@/features/settings/storage-error-screen';
