import type { Feature } from '../../navigation';
import { EntryFormScreen } from './EntryFormScreen';

export const entryForm: Feature = {
  screens: { EntryForm: { path: 'entry', component: EntryFormScreen } },
};
