import type { SkippedRow, SkipReason } from '@aydede/core/importing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, RowGroup, Sheet, Text, ValueRow } from '@/components/ui';

const PAGE_SIZE = 50;

function SkippedRowList({ reason, rows }: { reason: SkipReason; rows: SkippedRow[] }) {
  const { t } = useTranslation('importing');
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  return (
    <>
      <Text tone="muted">{t(`skipReasons.${reason}.message`)}</Text>
      <RowGroup>
        {rows.slice(0, visibleCount).map(({ fileName, rowNumber, detail }, index) => (
          <View key={index} accessible className="py-2">
            {detail !== '' && <Text variant="strong">{detail}</Text>}
            <Text variant="caption">{t('skipped.location', { fileName, rowNumber })}</Text>
          </View>
        ))}
      </RowGroup>
      {rows.length > visibleCount && (
        <Button
          variant="outline"
          label={t('skipped.showMore')}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

/** Counts the skipped rows by reason; each reason opens the list of its rows. */
export function SkippedRows({ rows }: { rows: SkippedRow[] }) {
  const { t } = useTranslation('importing');
  const [openReason, setOpenReason] = useState<SkipReason | null>(null);
  if (rows.length === 0) return null;
  const reasons = [...new Set(rows.map(({ reason }) => reason))];
  const filterRows = (reason: SkipReason) => rows.filter((row) => row.reason === reason);
  return (
    <View className="border-t border-hairline pt-3">
      <Text variant="caption" tone="muted">
        {t('skipped.title', { count: rows.length })}
      </Text>
      <RowGroup>
        {reasons.map((reason) => (
          <ValueRow
            key={reason}
            icon="chevron-forward"
            label={t(`skipReasons.${reason}.title`)}
            value={t('count', { count: filterRows(reason).length })}
            onPress={() => setOpenReason(reason)}
          />
        ))}
      </RowGroup>
      {openReason && (
        <Sheet title={t(`skipReasons.${openReason}.title`)} onClose={() => setOpenReason(null)}>
          <SkippedRowList reason={openReason} rows={filterRows(openReason)} />
        </Sheet>
      )}
    </View>
  );
}
