import { groupByMonth } from '@aydede/core/photos';
import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { DiaryPhoto } from '@/data/photos/diaryPhotos';
import { formatDate } from '@/locales/format';
import { formatAgeInPhoto } from '@/locales/photoText';
import { useBaby } from '@/stores/babies';
import { PhotoTile } from './PhotoTile';

const COLUMN_COUNT = 3;

type GridRow = { key: string } & (
  { type: 'month'; date: string } | { type: 'photos'; photos: DiaryPhoto[] }
);

function buildRows(sortedPhotos: DiaryPhoto[], timeZone: string): GridRow[] {
  const rows: GridRow[] = [];
  for (const { latestDate, photos } of groupByMonth(sortedPhotos, timeZone)) {
    const month = latestDate.slice(0, 7);
    rows.push({ type: 'month', key: month, date: latestDate });
    for (let index = 0; index < photos.length; index += COLUMN_COUNT)
      rows.push({
        type: 'photos',
        key: `${month}/${index}`,
        photos: photos.slice(index, index + COLUMN_COUNT),
      });
  }
  return rows;
}

export function PhotoGrid({ photos, header }: { photos: DiaryPhoto[]; header: ReactElement }) {
  const baby = useBaby();
  const rows = useMemo(() => buildRows(photos, baby.timeZone), [photos, baby.timeZone]);

  function renderRow({ item: row }: { item: GridRow }) {
    if (row.type === 'month') {
      return (
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 pb-2 pt-4">
          <Text variant="heading" role="heading">
            {formatDate(row.date, 'monthYear')}
          </Text>
          <Text variant="caption" tone="muted">
            {formatAgeInPhoto(baby, row.date)}
          </Text>
        </View>
      );
    }
    return (
      <View className="flex-row gap-1.5 pb-1.5">
        {Array.from({ length: COLUMN_COUNT }, (_, column) => {
          const photo = row.photos[column];
          // Keyed by column, so that a recycled row reuses its tiles.
          return photo ? (
            <PhotoTile key={column} photo={photo} timeZone={baby.timeZone} />
          ) : (
            <View key={column} className="flex-1" />
          );
        })}
      </View>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}
