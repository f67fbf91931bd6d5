import type { ServerContext } from '@aydede/server/context';
import type { DemoFamily } from './seedRecords';

export async function seedCommunity(_context: ServerContext, _family: DemoFamily): Promise<void> {}
