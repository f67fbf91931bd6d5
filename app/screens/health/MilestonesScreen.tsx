import type { MilestoneItem } from '@aydede/core/milestones';
import { MILESTONE_AREAS, type DraftChange } from '@aydede/core/records';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChecklistStepper } from '@/components/health/ChecklistStepper';
import { Footnote } from '@/components/health/Footnote';
import { MilestoneRow } from '@/components/health/MilestoneRow';
import { PastDateSheet } from '@/components/health/PastDateSheet';
import { SectionCard } from '@/components/health/SectionCard';
import { Notice, QueryFallback, Screen } from '@/components/ui';
import { useDevelopmentalAge, useMilestones } from '@/hooks/health/useHealthRecords';
import { useSaveChanges } from '@/hooks/health/useSaveChanges';
import { useToday } from '@/hooks/useClock';
import { useBaby } from '@/stores/babies';

function createChange({ code, area }: MilestoneItem, achievedAt: string | null): DraftChange {
  return { kind: 'milestone', record: { id: code, code, area, achievedAt } };
}

export function MilestonesScreen() {
  const { t } = useTranslation('health');
  const today = useToday(useBaby().timeZone);
  const { isCorrected } = useDevelopmentalAge();
  const { query, milestones, currentChecklistAge } = useMilestones();
  const saveChanges = useSaveChanges();
  const [checklistAge, setChecklistAge] = useState(currentChecklistAge);
  const [editedMilestone, setEditedMilestone] = useState<MilestoneItem>();
  const checklist = milestones?.filter(({ ageMonths }) => ageMonths === checklistAge);

  function saveDate(milestone: MilestoneItem, achievedAt: string | null) {
    // Only unmarking loses a date, so only it offers Undo.
    const undo = {
      message: t('unmarked'),
      previous: [createChange(milestone, milestone.achievedAt)],
    };
    void saveChanges([createChange(milestone, achievedAt)], achievedAt ? undefined : undo);
  }

  return (
    <Screen title={t('milestones.title')}>
      {checklist ? (
        <ChecklistStepper
          checklistAge={checklistAge}
          checklist={checklist}
          onChange={setChecklistAge}
        />
      ) : (
        <QueryFallback query={query} />
      )}
      {isCorrected && <Notice message={t('milestones.corrected')} />}
      {MILESTONE_AREAS.map((area) => (
        <SectionCard key={area} title={t(`milestones.areas.${area}`)}>
          {checklist
            ?.filter((milestone) => milestone.area === area)
            .map((milestone) => (
              <MilestoneRow
                key={milestone.code}
                milestone={milestone}
                onToggle={() => saveDate(milestone, milestone.achievedAt ? null : today)}
                onEditDate={() => setEditedMilestone(milestone)}
              />
            ))}
        </SectionCard>
      ))}
      <Notice icon="heart-outline" message={t('milestones.advice')} />
      <Footnote text={t('milestones.sources')} />
      {editedMilestone && (
        <PastDateSheet
          title={editedMilestone.title}
          dateLabel={t('milestones.dateAchieved')}
          value={editedMilestone.achievedAt}
          onChange={(achievedAt) => saveDate(editedMilestone, achievedAt)}
          onClose={() => setEditedMilestone(undefined)}
        />
      )}
    </Screen>
  );
}
