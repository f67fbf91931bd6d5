import type { DraftChange } from '@aydede/core/records';
import { listEruptedTeeth, type ToothItem } from '@aydede/core/teeth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/health/Footnote';
import { PastDateSheet } from '@/components/health/PastDateSheet';
import { RecordRow } from '@/components/health/RecordRow';
import { SectionCard } from '@/components/health/SectionCard';
import { ToothMap } from '@/components/health/ToothMap';
import { Notice, QueryFallback, Screen, Text } from '@/components/ui';
import { useDevelopmentalAge, useTeeth } from '@/hooks/health/useHealthRecords';
import { useSaveChanges } from '@/hooks/health/useSaveChanges';
import { formatAge, formatDate } from '@/locales/format';
import { useBaby } from '@/stores/babies';

function createChange({ code }: ToothItem, eruptedAt: string | null): DraftChange {
  return { kind: 'tooth', record: { id: code, toothCode: code, eruptedAt } };
}

export function TeethScreen() {
  const { t } = useTranslation('health');
  const { birthDate } = useBaby();
  const { ageMonths } = useDevelopmentalAge();
  const { query, teeth } = useTeeth();
  const saveChanges = useSaveChanges();
  const [selectedTooth, setSelectedTooth] = useState<ToothItem>();

  function saveDate(tooth: ToothItem, eruptedAt: string | null) {
    void saveChanges([createChange(tooth, eruptedAt)], {
      message: t('saved'),
      previous: [createChange(tooth, tooth.eruptedAt)],
    });
  }

  return (
    <Screen title={t('teeth.title')}>
      {teeth ? (
        <>
          <ToothMap teeth={teeth} ageMonths={ageMonths} onSelect={setSelectedTooth} />
          <SectionCard title={t('teeth.order')} emptyMessage={t('teeth.empty')}>
            {listEruptedTeeth(teeth).map((tooth) => (
              <RecordRow
                key={tooth.code}
                icon="sparkles"
                title={tooth.name}
                subtitle={`${formatDate(tooth.eruptedAt, 'medium')} · ${formatAge(birthDate, tooth.eruptedAt)}`}
                onPress={() => setSelectedTooth(tooth)}
              />
            ))}
          </SectionCard>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
      <Notice message={t('teeth.advice')} />
      <Footnote text={t('teeth.sources')} />
      {selectedTooth && (
        <PastDateSheet
          title={selectedTooth.name}
          dateLabel={t('teeth.dateErupted')}
          value={selectedTooth.eruptedAt}
          onChange={(eruptedAt) => saveDate(selectedTooth, eruptedAt)}
          onClose={() => setSelectedTooth(undefined)}
        >
          <Text tone="muted">
            {t('teeth.usualAge', { from: selectedTooth.fromMonths, to: selectedTooth.toMonths })}
          </Text>
        </PastDateSheet>
      )}
    </Screen>
  );
}
