import type { Feature } from '../../navigation';
import { SyncNotices } from './SyncNotices';
import { SyncWork } from './SyncWork';

export const sync: Feature = { Background: SyncWork, sections: { tabNotice: SyncNotices } };
