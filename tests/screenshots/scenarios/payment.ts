export const PAYMENT_SCENARIOS = [];
