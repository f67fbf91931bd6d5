import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { BriefingLink } from '@/components/briefing/BriefingLink';
import { FoodLinks } from '@/components/foods/FoodLinks';
import { MedicalNotice } from '@/components/safety/MedicalNotice';
import { LinkCard, Screen } from '@/components/ui';
import { useQuota } from '@/hooks/account/useQuota';
import { useBaby } from '@/stores/babies';

export function GuideScreen() {
  const { t } = useTranslation(['guidance', 'common', 'plans', 'safety']);
  const navigation = useNavigation();
  const { name, sex } = useBaby();
  const { remaining, limit } = useQuota('explainer');
  const quotaText = remaining === null ? [] : [t('plans:remaining.day', { remaining, limit })];
  return (
    <Screen title={t('common:tabs.Guide')}>
      <BriefingLink />
      <LinkCard
        icon="bulb"
        title={t('explainer.name')}
        subtitle={[t(`explainer.title.${sex}`), ...quotaText].join('\n')}
        onPress={() => navigation.navigate('Explainer')}
      />
      <LinkCard
        icon="chatbubbles"
        title={t('assistant.title')}
        subtitle={t('assistant.subtitle', { name })}
        onPress={() => navigation.navigate('Assistant')}
      />
      <FoodLinks />
      <LinkCard
        icon="warning"
        title={t('safety:signs.title')}
        subtitle={t('safety:signs.subtitle')}
        onPress={() => navigation.navigate('UrgentSigns')}
      />
      <MedicalNotice />
    </Screen>
  );
}
