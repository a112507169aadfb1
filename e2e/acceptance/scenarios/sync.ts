import type { Scenario } from '../driver';

export const syncScenarios: Scenario[] = [];
