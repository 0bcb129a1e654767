export const ORDER_SCENARIOS = [];
