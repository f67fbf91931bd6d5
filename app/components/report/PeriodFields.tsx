import { getRecentPeriod, PERIOD_DAY_COUNTS, type ReportRequest } from '@aydede/core/report';
import { countDaysBetween } from '@aydede/core/time';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipGroup, DateRow, Field, RowGroup, Text } from '@/components/ui';

interface PeriodFieldsProps {
  form: UseFormReturn<ReportRequest, unknown, ReportRequest>;
  today: string;
}

export function PeriodFields({ form, today }: PeriodFieldsProps) {
  const { t } = useTranslation(['report', 'common']);
  const [firstDate, lastDate] = useWatch({
    control: form.control,
    name: ['firstDate', 'lastDate'],
  });

  function selectDayCount(dayCount: number) {
    const period = getRecentPeriod(today, dayCount);
    form.setValue('firstDate', period.firstDate);
    form.setValue('lastDate', period.lastDate, { shouldValidate: true });
  }

  return (
    <>
      <Text variant="heading">{t('form.period')}</Text>
      <ChipGroup
        label={t('form.period')}
        options={PERIOD_DAY_COUNTS.map((count) => ({
          value: count,
          label: t('common:days', { count }),
        }))}
        value={lastDate === today ? countDaysBetween(firstDate, lastDate) + 1 : null}
        onChange={selectDayCount}
      />
      <RowGroup>
        {(['firstDate', 'lastDate'] as const).map((name) => (
          <Field key={name} form={form} name={name}>
            {(field) => <DateRow {...field} label={t(`form.${name}`)} initialValue={today} />}
          </Field>
        ))}
      </RowGroup>
    </>
  );
}
