import { FOCUS_PRESETS, focusFormSchema, type FocusForm } from '@aydede/core/briefing';
import { getAge } from '@aydede/core/time';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { QuotaCaption } from '@/components/account/QuotaCaption';
import { UrgentCareBanner } from '@/components/safety/UrgentCareBanner';
import { Card, ChipGroup, Field, Screen, SubmitButton, Text, TextField } from '@/components/ui';
import { personaliseBriefing } from '@/data/briefing/briefingQueries';
import { useQuota } from '@/hooks/account/useQuota';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useLanguage } from '@/locales/i18n';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

export function PersonaliseScreen() {
  const { t } = useTranslation('briefing');
  const language = useLanguage();
  const account = useAccount();
  const baby = useBaby();
  const today = useToday(baby.timeZone);
  const quota = useQuota('briefing');
  const form = useSchemaForm(() => focusFormSchema, { focus: '' });
  const typedFocus = useWatch({ control: form.control, name: 'focus' });
  const presetLabels: string[] = FOCUS_PRESETS.map(({ label }) => label[language]);
  const leaveScreen = useDiscardGuard(typedFocus !== '' && !presetLabels.includes(typedFocus));

  async function submitFocus({ focus }: FocusForm) {
    if (!quota.checkQuota()) return;
    try {
      await personaliseBriefing(account, baby.id, { focus, language });
      void quota.refreshQuota();
      leaveScreen();
    } catch (error) {
      if (!quota.handleQuotaError(error)) throw error;
    }
  }

  return (
    <Screen title={t('personalise.open')}>
      <Card className="gap-3">
        <Field form={form} name="focus">
          {(field) => (
            <>
              <TextField
                multiline
                label={t('personalise.label')}
                placeholder={t('personalise.placeholder')}
                {...field}
              />
              <UrgentCareBanner
                ageDays={getAge(baby.birthDate, today).totalDays}
                text={field.value}
              />
              <ChipGroup
                label={t('personalise.label')}
                options={presetLabels.map((label) => ({ value: label, label }))}
                value={field.value}
                onChange={field.onChange}
              />
            </>
          )}
        </Field>
        <Text variant="caption" tone="muted">
          {t('personalise.privacy')}
        </Text>
        <SubmitButton form={form} label={t('personalise.submit')} onSubmit={submitFocus} />
        <QuotaCaption quota="briefing" />
      </Card>
    </Screen>
  );
}
