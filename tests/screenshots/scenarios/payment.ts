import { PAY_SCENARIOS } from './pay';
import { VOUCHER_SCENARIOS } from './voucher';

export const PAYMENT_SCENARIOS = [...PAY_SCENARIOS, ...VOUCHER_SCENARIOS];
