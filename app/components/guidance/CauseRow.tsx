import type { Cause } from '@aydede/core/guidance';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/ui';
import { AnswerLine } from './AnswerLine';

export function CauseRow({ cause }: { cause: Cause }) {
  const { t } = useTranslation('guidance');
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View
      testID="cause"
      className={`gap-1 pt-2 ${cause.tips.length === 0 || isExpanded ? 'pb-3' : ''}`}
    >
      <AnswerLine type="heading" text={cause.title} />
      <AnswerLine type="paragraph" text={cause.explanation} />
      {cause.evidence.map((text) => (
        <AnswerLine key={text} type="evidence" text={text} />
      ))}
      {cause.tips.length > 0 && (
        <Pressable
          role="button"
          aria-label={`${t('explainer.details')}: ${cause.title}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          className="min-h-11 flex-row items-center gap-1 active:opacity-60"
        >
          <Text variant="captionStrong" className="shrink underline">
            {t('explainer.details')}
          </Text>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
        </Pressable>
      )}
      {isExpanded && (
        <>
          {cause.tips.map((text) => (
            <AnswerLine key={text} type="tip" text={text} />
          ))}
          <AnswerLine type="heading" text={t('explainer.doctor')} />
          <AnswerLine type="paragraph" text={cause.doctorAdvice} />
          <AnswerLine type="footnote" text={t('explainer.source', { source: cause.source })} />
        </>
      )}
    </View>
  );
}
