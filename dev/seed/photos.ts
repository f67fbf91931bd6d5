import { addDaysToDate, toEpochMs, toInstant } from '@aydede/core/time';
import { requireMember } from '@aydede/server/babies/access';
import type { ServerContext } from '@aydede/server/context';
import { addPhoto } from '@aydede/server/photos/addPhoto';
import { listPhotos } from '@aydede/server/photos/queries';
import { drawIllustration, type IllustrationName } from './illustrations';
import type { DemoFamily } from './seedRecords';

const DEMO_PHOTOS: [ageDays: number, illustration: IllustrationName, caption: string][] = [
  [1, 'balloons', 'Hoş geldin Defne'],
  [40, 'stroller', 'Kırk uçurma gezmesi'],
  [42, 'duck', 'Banyoyu sevmeye başladı'],
  [128, 'bear', 'Anneannesinin hediyesi'],
  [130, 'bodysuit', ''],
  [131, 'moon', 'İlk kez altı saat uyudu'],
  [164, 'stroller', 'Moda sahilinde'],
  [165, 'duck', 'Su sıçratmayı öğrendi'],
  [166, 'balloons', ''],
  [167, 'bear', 'En yakın arkadaşıyla'],
];

export async function seedPhotos(
  context: ServerContext,
  { baby, ownerId }: DemoFamily,
): Promise<void> {
  const { photos } = await listPhotos(context, await requireMember(context, ownerId, baby.id));
  if (photos.length > 0) return;
  for (const [ageDays, illustration, caption] of DEMO_PHOTOS) {
    const takenAtMs = toEpochMs(addDaysToDate(baby.birthDate, ageDays), '15:00', baby.timeZone);
    const file = await drawIllustration(illustration, ageDays);
    await addPhoto(context, ownerId, {
      babyId: baby.id,
      caption,
      takenAt: toInstant(takenAtMs),
      file,
    });
  }
}
