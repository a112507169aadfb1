import type { Scenario } from '../driver';

export const portfolioScenarios: Scenario[] = [];
