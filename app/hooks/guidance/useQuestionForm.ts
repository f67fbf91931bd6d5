import { createQuestionSchema, type Exchange, type GuidanceKind } from '@aydede/core/guidance';
import { findRedFlags } from '@aydede/core/safety';
import { getAge } from '@aydede/core/time';
import { useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { sendQuestion } from '@/data/guidance/guidanceRequests';
import { useQuota } from '@/hooks/account/useQuota';
import { useToday } from '@/hooks/useClock';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getLanguage } from '@/locales/i18n';
import { useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';

export function useQuestionForm<Kind extends GuidanceKind>(kind: Kind) {
  const account = useAccount();
  const baby = useBaby();
  const ageDays = getAge(baby.birthDate, useToday(baby.timeZone)).totalDays;
  const quota = useQuota(kind);
  const form = useSchemaForm(() => createQuestionSchema(kind), { text: '' });

  /** Resolves to null when the quota is used up. */
  async function askQuestion(text: string): Promise<Exchange<Kind> | null> {
    Keyboard.dismiss();
    // The paywall must not cover the urgent-care banner.
    if (quota.remaining === 0 && findRedFlags(text, ageDays).length > 0) return null;
    if (!quota.checkQuota()) return null;
    try {
      const exchange = await sendQuestion(account, kind, {
        babyId: baby.id,
        text,
        language: getLanguage(),
      });
      void quota.refreshQuota();
      return exchange;
    } catch (error) {
      if (quota.handleQuotaError(error)) return null;
      throw error;
    }
  }

  return {
    form,
    askQuestion,
    text: useWatch({ control: form.control, name: 'text' }),
    ageDays,
  };
}
