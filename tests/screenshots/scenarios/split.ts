export const SPLIT_SCENARIOS = [];
