import { getQuotaLimit, getStorageLimitBytes, QUOTA_NAMES } from '@aydede/core/plans';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { formatBytes, formatQuotaLimit } from './planText';

function FeatureRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible className="flex-row items-center gap-2">
      <Icon name="checkmark-circle" size={18} color={COLORS.diaper} />
      <Text variant="caption" className="flex-1">
        {label}
      </Text>
      <Text variant="captionStrong">{value}</Text>
    </View>
  );
}

interface PlanCardProps {
  plan: 'free' | 'premium';
  isCurrent: boolean;
}

/** Lists what `plan` includes, above its `children`. */
export function PlanCard({ plan, isCurrent, children }: PropsWithChildren<PlanCardProps>) {
  const { t } = useTranslation('plans');
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="headline" role="heading">
          {t(`names.${plan}`)}
        </Text>
        {isCurrent && (
          <View className="rounded-full bg-white px-3 py-1">
            <Text variant="captionStrong" tone="purple">
              {t('current')}
            </Text>
          </View>
        )}
      </View>
      <View className="gap-2">
        {QUOTA_NAMES.map((quotaName) => (
          <FeatureRow
            key={quotaName}
            label={t(`features.${quotaName}`)}
            value={formatQuotaLimit(quotaName, getQuotaLimit(quotaName, plan))}
          />
        ))}
        <FeatureRow label={t('features.storage')} value={formatBytes(getStorageLimitBytes(plan))} />
      </View>
      {children}
    </Card>
  );
}
