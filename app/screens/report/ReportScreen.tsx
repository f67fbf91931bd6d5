import { useTranslation } from 'react-i18next';
import { ReportForm } from '@/components/report/ReportForm';
import { QueryFallback, Screen } from '@/components/ui';
import { useQuestionDraft } from '@/hooks/report/useQuestionDraft';
import { useBaby } from '@/stores/babies';

export function ReportScreen() {
  const { t } = useTranslation('report');
  const baby = useBaby();
  const { query, saveDraft } = useQuestionDraft(baby.id);
  return (
    <Screen title={t('title')}>
      {query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <ReportForm baby={baby} savedQuestions={query.data} onQuestionsChange={saveDraft} />
      )}
    </Screen>
  );
}
