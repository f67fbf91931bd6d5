import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { LinkCard } from '@/components/ui';
import { useRecords } from '@/hooks/useRecords';
import { useBaby } from '@/stores/babies';

export function FoodLinks() {
  const { t } = useTranslation('foods');
  const navigation = useNavigation();
  const baby = useBaby();
  const triedCount = useRecords(baby.id, 'foodTrial').data?.length ?? 0;
  return (
    <>
      <LinkCard
        icon="shield-checkmark"
        title={t('check.title')}
        subtitle={t('check.subtitle', { name: baby.name })}
        onPress={() => navigation.navigate('FoodCheck')}
      />
      <LinkCard
        icon="nutrition"
        title={t('guide.title')}
        subtitle={
          triedCount > 0 ? t('guide.triedCount', { count: triedCount }) : t('guide.subtitle')
        }
        onPress={() => navigation.navigate('FoodGuide')}
      />
    </>
  );
}
