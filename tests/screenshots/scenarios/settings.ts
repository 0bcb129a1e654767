export const SETTINGS_SCENARIOS = [];
