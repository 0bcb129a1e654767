export const CONNECT_SCENARIOS = [];
