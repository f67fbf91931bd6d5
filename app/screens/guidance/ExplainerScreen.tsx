import { MAX_QUESTION_LENGTHS } from '@aydede/core/guidance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QuotaCaption } from '@/components/account/QuotaCaption';
import { ClearHistoryButton } from '@/components/guidance/ClearHistoryButton';
import { ExplainerHistory } from '@/components/guidance/ExplainerHistory';
import { ExplanationCard } from '@/components/guidance/ExplanationCard';
import { MedicalNotice } from '@/components/safety/MedicalNotice';
import { RedFlagCard } from '@/components/safety/RedFlagCard';
import { UrgentCareBanner } from '@/components/safety/UrgentCareBanner';
import { UrgentSignsLink } from '@/components/safety/UrgentSignsLink';
import { Card, Field, Screen, SubmitButton, Text, TextField } from '@/components/ui';
import { useGuidanceHistory } from '@/hooks/guidance/useGuidanceHistory';
import { useQuestionForm } from '@/hooks/guidance/useQuestionForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useBaby } from '@/stores/babies';

export function ExplainerScreen() {
  const { t } = useTranslation('guidance');
  const { sex } = useBaby();
  const { form, text, ageDays, askQuestion } = useQuestionForm('explainer');
  const [answeredId, setAnsweredId] = useState<string>();
  // Editing the text moves the answer to the history, so it never stands under another question.
  const exchange = useGuidanceHistory('explainer').data?.find(
    (item) => item.id === answeredId && item.text === text.trim(),
  );
  useDiscardGuard(text.trim() !== '' && !exchange);

  async function explainBehavior(question: { text: string }): Promise<void> {
    const answer = await askQuestion(question.text);
    if (answer) setAnsweredId(answer.id);
  }

  return (
    <Screen
      title={t(`explainer.title.${sex}`)}
      headerAction={<ClearHistoryButton kind="explainer" />}
    >
      <Card className="gap-2">
        <Field form={form} name="text">
          {(field) => (
            <TextField
              multiline
              isLabelHidden
              label={t('explainer.label')}
              placeholder={t('explainer.placeholder')}
              className="h-28"
              {...field}
            />
          )}
        </Field>
        <View className="flex-row items-center gap-2">
          <QuotaCaption quota="explainer" />
          <Text
            variant="caption"
            tone={text.length > MAX_QUESTION_LENGTHS.explainer ? 'danger' : 'muted'}
            className="ml-auto"
          >
            {`${text.length}/${MAX_QUESTION_LENGTHS.explainer}`}
          </Text>
        </View>
        {exchange?.redFlag ? (
          <RedFlagCard redFlag={exchange.redFlag} />
        ) : (
          <UrgentCareBanner ageDays={ageDays} text={text} />
        )}
        <SubmitButton form={form} label={t('explainer.submit')} onSubmit={explainBehavior} />
      </Card>
      {exchange && <ExplanationCard reply={exchange} />}
      <MedicalNotice />
      <UrgentSignsLink />
      <ExplainerHistory shownId={exchange?.id} />
    </Screen>
  );
}
