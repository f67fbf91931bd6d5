import type { Allergen, Verdict } from '@aydede/core/foods';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { GLASS_CLASSES, Icon, Text } from '@/components/ui';
import { COLORS } from '@/constants/theme';
import { formatAllergenList } from './foodText';
import { VerdictDisc } from './VerdictDisc';

interface CatalogueRowProps {
  name: string;
  verdict: Verdict;
  status: string;
  allergens: readonly Allergen[];
  onPress(): void;
}

export function CatalogueRow({ name, verdict, status, allergens, onPress }: CatalogueRowProps) {
  const { t } = useTranslation('foods');
  const lines =
    allergens.length > 0
      ? [status, `${t('allergens')}: ${formatAllergenList(allergens)}`]
      : [status];
  return (
    <Pressable
      role="button"
      testID="catalogue-row"
      aria-label={[name, ...lines].join(', ')}
      onPress={() => onPress()}
      className={`${GLASS_CLASSES} mb-2 flex-row items-center gap-3 px-4 py-2.5 active:opacity-70`}
    >
      <VerdictDisc verdict={verdict} size={32} />
      <View className="flex-1">
        <Text variant="strong">{name}</Text>
        <Text variant="caption" tone="muted">
          {lines.join('\n')}
        </Text>
      </View>
      <Icon name="chevron-forward" color={COLORS.muted} />
    </Pressable>
  );
}
