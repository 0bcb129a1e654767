import { APP_SCENARIOS } from './scenarios/app';
import { BUSY_EVENING_SCENARIOS } from './scenarios/busy-evening';
import { CONFLICT_SCENARIOS } from './scenarios/conflicts';
import { CONNECT_SCENARIOS } from './scenarios/connect';
import { MENU_SCENARIOS } from './scenarios/menu';
import { ORDER_ENTRY_SCENARIOS } from './scenarios/order-entry';
import { ORDER_SCENARIOS } from './scenarios/order';
import { PAY_SCENARIOS } from './scenarios/pay';
import { PAY_OUTCOME_SCENARIOS } from './scenarios/pay-outcomes';
import { PAY_QUESTION_SCENARIOS } from './scenarios/pay-questions';
import { REGISTER_FAULT_SCENARIOS } from './scenarios/register-faults';
import { ROOMS_SCENARIOS } from './scenarios/rooms';
import { SERVICE_SCENARIOS } from './scenarios/service';
import { SETTINGS_SCENARIOS } from './scenarios/settings';
import { SHIFT_SCENARIOS } from './scenarios/shift';
import { SPLIT_SCENARIOS } from './scenarios/split';
import { TABLE_SCENARIOS } from './scenarios/table';
import { TASK_SCENARIOS } from './scenarios/tasks';
import { TRANSFER_SCENARIOS } from './scenarios/transfer';
import { VOUCHER_SCENARIOS } from './scenarios/voucher';

/**
 * A scenario has `screen`, `state` and `enterState(driver)`. Optional: `isMain` (captured in every
 * variant and checked with axe), `isPaired`, `storage`, `createCatalog(language)`,
 * `editCatalog(catalog)`, `prepareRegister(driver)` and `logsErrors`.
 */
export const SCENARIOS = [
  ...CONNECT_SCENARIOS,
  ...ROOMS_SCENARIOS,
  ...BUSY_EVENING_SCENARIOS,
  ...TABLE_SCENARIOS,
  ...ORDER_SCENARIOS,
  ...MENU_SCENARIOS,
  ...ORDER_ENTRY_SCENARIOS,
  ...SERVICE_SCENARIOS,
  ...SPLIT_SCENARIOS,
  ...TRANSFER_SCENARIOS,
  ...CONFLICT_SCENARIOS,
  ...PAY_SCENARIOS,
  ...PAY_QUESTION_SCENARIOS,
  ...PAY_OUTCOME_SCENARIOS,
  ...VOUCHER_SCENARIOS,
  ...TASK_SCENARIOS,
  ...SHIFT_SCENARIOS,
  ...SETTINGS_SCENARIOS,
  ...REGISTER_FAULT_SCENARIOS,
  ...APP_SCENARIOS,
];
