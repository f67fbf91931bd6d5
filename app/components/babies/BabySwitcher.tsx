import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';
import { Button, Icon, OptionList, Sheet, Text } from '@/components/ui';
import { selectBaby } from '@/data/babies/babyCache';
import { useToday } from '@/hooks/useClock';
import { formatAge } from '@/locales/format';
import { useBabies, useBaby } from '@/stores/babies';
import { useAccount } from '@/stores/session';
import { showErrorToast } from '@/stores/toast';
import { BabyAvatar } from './BabyAvatar';

/** On a narrower screen, the name and the offline badge need the space. */
const MIN_WIDTH_FOR_AVATAR = 350;

export function BabySwitcher() {
  const { width } = useWindowDimensions();
  const { t } = useTranslation('babies');
  const navigation = useNavigation();
  const account = useAccount();
  const baby = useBaby();
  const babies = useBabies();
  const age = formatAge(baby.birthDate, useToday(baby.timeZone));
  const [isOpen, setIsOpen] = useState(false);

  function closeAndRun(action: () => unknown) {
    setIsOpen(false);
    action();
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={t('switcher.open', { name: baby.name, age })}
        onPress={() => setIsOpen(true)}
        className="flex-1 flex-row items-center gap-3 active:opacity-70"
      >
        {width >= MIN_WIDTH_FOR_AVATAR && <BabyAvatar name={baby.name} />}
        <View className="shrink">
          <View className="flex-row items-center gap-1">
            <Text variant="headline" numberOfLines={1} className="shrink">
              {baby.name}
            </Text>
            <Icon name="chevron-down" size={16} />
          </View>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {age}
          </Text>
        </View>
      </Pressable>
      {isOpen && (
        <Sheet title={t('switcher.title')} onClose={() => setIsOpen(false)}>
          <OptionList
            label={t('switcher.title')}
            options={babies.map(({ id, name }) => ({ value: id, label: name }))}
            value={baby.id}
            onChange={(babyId) =>
              closeAndRun(() => selectBaby(account, babyId).catch(showErrorToast))
            }
          />
          <Button
            variant="outline"
            icon="create-outline"
            label={t('edit.open')}
            onPress={() => closeAndRun(() => navigation.navigate('EditBaby'))}
          />
          <Button
            variant="outline"
            icon="add"
            label={t('switcher.addBaby')}
            onPress={() => closeAndRun(() => navigation.navigate('AddBaby'))}
          />
        </Sheet>
      )}
    </>
  );
}
