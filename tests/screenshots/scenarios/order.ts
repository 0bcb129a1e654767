import { seedOpenReceipts } from '../receipt-fixtures';
import { ADD_ITEMS_SCENARIOS } from './add-items';
import { LINE_EDIT_SCENARIOS } from './line-edit';
import { RECEIPT_SCENARIOS } from './receipt';

export const ORDER_SCENARIOS = [
  ...RECEIPT_SCENARIOS,
  ...ADD_ITEMS_SCENARIOS,
  ...LINE_EDIT_SCENARIOS,
].map((scenario) => ({ prepareRegister: seedOpenReceipts, ...scenario }));
