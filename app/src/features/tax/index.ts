import type { Feature } from '../../navigation';
import { ReferenceData } from '../../state/ledger';
import { LinesScreen } from './lines/LinesScreen';
import { TaxLink, WhatIfLink } from './links';
import { TaxScreen } from './summary/TaxScreen';
import { TypedAmountScreen } from './typed/TypedAmountScreen';
import { WhatIfScreen } from './what-if/WhatIfScreen';

export const tax: Feature = {
  screens: {
    Tax: { path: 'tax', component: TaxScreen },
    TaxLines: { path: 'tax/:year/sales', component: LinesScreen },
    TypedAmount: { path: 'tax/:year/amounts/:name', component: TypedAmountScreen },
    WhatIf: { path: 'tax/what-if', component: WhatIfScreen },
  },
  sections: { portfolio: TaxLink, holdingDetail: WhatIfLink },
  Background: ReferenceData,
};
