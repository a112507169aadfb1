import type { Scenario } from '../driver';

export const chatScenarios: Scenario[] = [];
