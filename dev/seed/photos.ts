import type { ServerContext } from '@aydede/server/context';
import type { DemoFamily } from './seedRecords';

export async function seedPhotos(_context: ServerContext, _family: DemoFamily): Promise<void> {}
