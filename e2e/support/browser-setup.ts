import { buildWeb } from '../../scripts/build/web';
import { chromium } from '../../scripts/setup/programs';
import setup from './global-setup';

export default async function browserSetup() {
  process.env.CHROMIUM = await chromium();
  process.env.WEB_DIR = await buildWeb();
  return setup();
}
