import { getLocalDate } from '../time';

interface DatedPhoto {
  id: string;
  takenAt: string;
}

export interface PhotoMonth<Item> {
  /** The local date of the month's newest photo. */
  latestDate: string;
  photos: Item[];
}

export function sortNewestFirst<Item extends DatedPhoto>(photos: readonly Item[]): Item[] {
  return [...photos].sort((a, b) => {
    const isOlder = a.takenAt === b.takenAt ? a.id < b.id : a.takenAt < b.takenAt;
    return isOlder ? 1 : -1;
  });
}

/** Groups `sortedPhotos`, newest first, by their calendar month in `timeZone`. */
export function groupByMonth<Item extends DatedPhoto>(
  sortedPhotos: readonly Item[],
  timeZone: string,
): PhotoMonth<Item>[] {
  const months: PhotoMonth<Item>[] = [];
  for (const photo of sortedPhotos) {
    const date = getLocalDate(Date.parse(photo.takenAt), timeZone);
    const currentMonth = months.at(-1);
    if (currentMonth?.latestDate.startsWith(date.slice(0, 7))) currentMonth.photos.push(photo);
    else months.push({ latestDate: date, photos: [photo] });
  }
  return months;
}
