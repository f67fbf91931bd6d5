import type { DraftChange, RecordDraft } from '@aydede/core/records';
import {
  createBackfillRecords,
  createVaccineRecord,
  type ScheduledVaccine,
} from '@aydede/core/vaccines';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Footnote } from '@/components/health/Footnote';
import { NationalVaccines } from '@/components/health/NationalVaccines';
import { PermissionNotice } from '@/components/health/PermissionNotice';
import { SectionCard } from '@/components/health/SectionCard';
import { SelectedBabyName } from '@/components/health/SelectedBabyName';
import { VaccineRow } from '@/components/health/VaccineRow';
import { VaccineSheet, type VaccineSelection } from '@/components/health/VaccineSheet';
import { Button, Notice, QueryFallback, Screen, TextTabs } from '@/components/ui';
import { useVaccineSchedule } from '@/hooks/health/useHealthRecords';
import { useSaveChanges } from '@/hooks/health/useSaveChanges';
import type { ScreenProps } from '@/navigation/routes';

const TABS = ['national', 'optional'] as const;

const toChange = (record: RecordDraft<'vaccine'>): DraftChange => ({ kind: 'vaccine', record });

export function VaccinesScreen({ navigation }: ScreenProps<'Vaccines'>) {
  const { t } = useTranslation('health');
  const saveChanges = useSaveChanges();
  const { query, schedule } = useVaccineSchedule();
  const [tab, setTab] = useState<(typeof TABS)[number]>('national');
  const [selection, setSelection] = useState<VaccineSelection>();
  const title = t('vaccines.title');
  if (!schedule)
    return (
      <Screen title={title}>
        <QueryFallback query={query} />
      </Screen>
    );

  const listGroup = (group: ScheduledVaccine['group']) =>
    schedule.filter((vaccine) => vaccine.group === group);

  function saveRecords(vaccines: ScheduledVaccine[], records: RecordDraft<'vaccine'>[]) {
    const previous = vaccines.map((vaccine) =>
      toChange(createVaccineRecord(vaccine, vaccine.givenAt, vaccine.isDateEstimated)),
    );
    void saveChanges(records.map(toChange), { message: t('saved'), previous });
  }

  function saveDate({ vaccines }: VaccineSelection, givenAt: string | null) {
    saveRecords(
      vaccines,
      vaccines.map((vaccine) => createVaccineRecord(vaccine, givenAt)),
    );
  }

  return (
    <Screen title={title}>
      <SelectedBabyName />
      <TextTabs
        label={title}
        options={TABS.map((value) => ({ value, label: t(`vaccines.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
      {tab === 'national' ? (
        <NationalVaccines
          vaccines={listGroup('national')}
          onSelect={setSelection}
          onBackfill={(vaccines) => saveRecords(vaccines, createBackfillRecords(vaccines))}
        />
      ) : (
        <>
          <Notice message={t('vaccines.optionalNotice')} />
          <SectionCard title={t('vaccines.optionalTitle')}>
            {listGroup('optional').map((vaccine) => (
              <VaccineRow
                key={vaccine.code}
                vaccine={vaccine}
                onPress={() => setSelection({ title: vaccine.name, vaccines: [vaccine] })}
              />
            ))}
          </SectionCard>
        </>
      )}
      <SectionCard title={t('vaccines.customTitle')}>
        {listGroup('custom').map((vaccine) => (
          <VaccineRow
            key={vaccine.code}
            vaccine={vaccine}
            onPress={() => navigation.navigate('VaccineEditor', { recordId: vaccine.code })}
          />
        ))}
      </SectionCard>
      <Button
        variant="outline"
        icon="add"
        label={t('vaccines.add')}
        onPress={() => navigation.navigate('VaccineEditor', {})}
      />
      <PermissionNotice />
      <Footnote text={t('vaccines.sources')} />
      {selection && (
        <VaccineSheet
          {...selection}
          onChange={(givenAt) => saveDate(selection, givenAt)}
          onClose={() => setSelection(undefined)}
        />
      )}
    </Screen>
  );
}
