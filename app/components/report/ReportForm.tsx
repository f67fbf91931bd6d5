import type { Baby } from '@aydede/core/babies';
import {
  createReportFormSchema,
  DEFAULT_PERIOD_DAY_COUNT,
  getRecentPeriod,
  type ReportRequest,
} from '@aydede/core/report';
import { useTranslation } from 'react-i18next';
import { Card, Field, IconDisc, SubmitButton, Text, TextField } from '@/components/ui';
import { loadReport } from '@/data/report/loadReport';
import { useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getLanguage } from '@/locales/i18n';
import { getServices } from '@/platform/services';
import { useAccount } from '@/stores/session';
import { getReportFileName, renderReport } from './document/renderReport';
import { PeriodFields } from './PeriodFields';

interface ReportFormProps {
  baby: Baby;
  savedQuestions: string;
  onQuestionsChange(questions: string): void;
}

export function ReportForm({ baby, savedQuestions, onQuestionsChange }: ReportFormProps) {
  const { t } = useTranslation('report');
  const account = useAccount();
  const today = useToday(baby.timeZone);
  const form = useSchemaForm(() => createReportFormSchema(baby.birthDate, today), {
    ...getRecentPeriod(today, DEFAULT_PERIOD_DAY_COUNT),
    questions: savedQuestions,
  });

  async function shareReport(request: ReportRequest) {
    const report = await loadReport(account, baby, request, getLanguage());
    await getServices().sharePdf(renderReport(report), getReportFileName(report));
  }

  return (
    <>
      <Card className="flex-row items-center gap-3">
        <IconDisc name="document-text" />
        <Text variant="caption" className="flex-1">
          {t('form.contents')}
        </Text>
      </Card>
      <Card padding="none" className="gap-2 px-4 pb-1 pt-4">
        <PeriodFields form={form} today={today} />
      </Card>
      <Card className="gap-1.5">
        <Field form={form} name="questions">
          {(field) => (
            <TextField
              {...field}
              multiline
              numberOfLines={4}
              label={t('form.questions')}
              placeholder={t('form.questionsPlaceholder')}
              onChange={(questions) => {
                field.onChange(questions);
                onQuestionsChange(questions);
              }}
            />
          )}
        </Field>
        <Text variant="caption" tone="muted">
          {t('form.questionsHint')}
        </Text>
      </Card>
      <SubmitButton form={form} label={t('form.submit')} onSubmit={shareReport} />
    </>
  );
}
