import type { ServerContext } from '@aydede/server/context';
import type { DemoFamily } from './seedRecords';

export async function seedHealth(_context: ServerContext, _family: DemoFamily): Promise<void> {}
