import type { SampleVoucher } from '@/domain/payment/voucher';
import type { DeviceServices } from '@/platform/device-services';
import type { StoreServices } from '@/state/store-services';

/** Everything that an entry point or a test passes to the app. */
export type Services = DeviceServices & StoreServices & { demoVouchers: readonly SampleVoucher[] };
