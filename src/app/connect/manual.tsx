export { ManualConnectScreen as default } from '@/features/connect/manual-connect-screen';
