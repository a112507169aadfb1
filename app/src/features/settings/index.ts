import type { Feature } from '../../navigation';
import { AttributionScreen } from './AttributionScreen';
import { SettingsScreen } from './SettingsScreen';

export const settings: Feature = {
  screens: {
    Settings: { path: 'settings', component: SettingsScreen },
    Attribution: { path: 'settings/attribution', component: AttributionScreen },
  },
};
