export { TransferScreen as default } from '@/features/table/transfer-screen';
