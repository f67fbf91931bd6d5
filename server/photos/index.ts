import { and, isNotNull, isNull } from 'drizzle-orm';
import type { ServerArea } from '../area';
import { requireMember } from '../babies/access';
import { listBabies } from '../babies/queries';
import type { ServerContext } from '../context';
import { createPhotoDirectory } from '../images/imageFiles';
import { registerImageRoutes } from '../images/routes';
import { sweepImages } from '../images/sweepImages';
import { images } from '../images/tables';
import { scheduleRecurringJob } from '../jobs/recurringJob';
import { readAllPages } from '../social/paging';
import { listPhotos } from './queries';
import { registerPhotoRoutes } from './routes';
import { photos } from './tables';
import { transferFormerCarerStorage } from './transferStorage';

const hasDeletedUploader = and(isNull(images.chargedUserId), isNotNull(images.photoId));

async function* readPhotoBatches(context: ServerContext, userId: string) {
  for (const baby of await listBabies(context, userId)) {
    const access = await requireMember(context, userId, baby.id);
    yield* readAllPages('photos', (cursor?: string) => listPhotos(context, access, cursor));
  }
}

export const photosArea: ServerArea = {
  exportSections: [{ name: 'photos', tables: [photos, images], readBatches: readPhotoBatches }],

  async registerRoutes(app, context) {
    await createPhotoDirectory(context.settings);
    registerImageRoutes(app, context);
    await registerPhotoRoutes(app, context);
  },

  async startJobs(context) {
    // Completes any upload or deletion that a crash interrupted.
    await sweepImages(context);
    await scheduleRecurringJob(context, 'sweep-images', '25 * * * *', async () => {
      await sweepImages(context);
      await transferFormerCarerStorage(context);
    });
  },

  async cleanUpAfterDeletion(context) {
    await sweepImages(context);
    await transferFormerCarerStorage(context, hasDeletedUploader);
  },
};
