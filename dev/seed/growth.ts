import type { ServerContext } from '@aydede/server/context';
import type { DemoFamily } from './seedRecords';

export async function seedGrowth(_context: ServerContext, _family: DemoFamily): Promise<void> {}
