import { SettingsLink } from '@/components/account/SettingsLink';
import { NewBabyCards } from '@/components/babies/NewBabyCards';
import { Screen } from '@/components/ui';
import { useBabyForm } from '@/hooks/babies/useBabyForm';

export function FirstBabyScreen() {
  return (
    <Screen>
      <NewBabyCards form={useBabyForm()} />
      <SettingsLink />
    </Screen>
  );
}
