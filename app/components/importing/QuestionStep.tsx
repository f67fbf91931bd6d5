import { QUESTION_OPTIONS, readDateInOrder, type ChoiceTopic } from '@aydede/core/importing';
import { useTranslation } from 'react-i18next';
import { Button, StepCard } from '@/components/ui';
import type { QuestionPrompt } from '@/hooks/importing/importSteps';
import { formatDate } from '@/locales/format';
import { TimeZoneQuestion } from './TimeZoneQuestion';

type Choice = (typeof QUESTION_OPTIONS)[ChoiceTopic][number];

export function QuestionStep({ question, onAnswer }: QuestionPrompt) {
  const { t } = useTranslation('importing');
  const { topic, fileName, example } = question;

  function getChoiceLabel(choice: Choice): string {
    const isDateOrder = choice === 'day-first' || choice === 'month-first';
    return isDateOrder ? formatDate(readDateInOrder(example, choice)) : t(`choices.${choice}`);
  }

  return (
    <StepCard
      title={t(`questions.${topic}.title`)}
      message={t(`questions.${topic}.message`, { fileName, example })}
    >
      {topic === 'timeZone' ? (
        <TimeZoneQuestion onAnswer={onAnswer} />
      ) : (
        QUESTION_OPTIONS[topic].map((choice) => (
          <Button
            key={choice}
            variant="outline"
            label={getChoiceLabel(choice)}
            onPress={() => onAnswer(choice)}
          />
        ))
      )}
    </StepCard>
  );
}
