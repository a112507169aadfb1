import { buildWeb } from './build/web';
import { main } from './command';

await main(async () => void (await buildWeb()));
