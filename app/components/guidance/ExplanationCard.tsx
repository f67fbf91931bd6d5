import type { ExplainerReply } from '@aydede/core/guidance';
import { useTranslation } from 'react-i18next';
import { Card, Notice, RowGroup, Text } from '@/components/ui';
import { CauseRow } from './CauseRow';

/** Leaves out the message of an urgent reply, because the red-flag card shows the same advice. */
export function ExplanationCard({ reply: { causes, message, urgent } }: { reply: ExplainerReply }) {
  const { t } = useTranslation('guidance');
  return (
    <>
      {causes.length > 0 && (
        <Card padding="rows" aria-live="polite">
          <RowGroup>
            <Text variant="heading" role="heading" className="py-3">
              {t(urgent ? 'explainer.warningSigns' : 'explainer.causes')}
            </Text>
            {causes.map((cause) => (
              <CauseRow key={cause.topicId} cause={cause} />
            ))}
          </RowGroup>
        </Card>
      )}
      {message !== null && !urgent && <Notice message={message} />}
    </>
  );
}
