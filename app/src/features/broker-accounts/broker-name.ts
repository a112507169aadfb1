import { type BrokerId, BROKERS } from '@seohak/ledger';

import type { Language } from '../../i18n';

export function brokerName(broker: BrokerId, language: Language): string {
  return language === 'ko' ? BROKERS[broker].nameKo : BROKERS[broker].nameEn;
}
