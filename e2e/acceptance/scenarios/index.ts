import { chatScenarios } from './chat';
import { marketScenarios } from './market';
import { portfolioScenarios } from './portfolio';
import { syncScenarios } from './sync';

export const scenarios = [
  ...marketScenarios,
  ...portfolioScenarios,
  ...syncScenarios,
  ...chatScenarios,
].sort((a, b) => parseInt(a.name) - parseInt(b.name));
