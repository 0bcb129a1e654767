export const TABLE_SCENARIOS = [];
