import { useIsFocused } from '@react-navigation/native';
import { NewBabyCards } from '@/components/babies/NewBabyCards';
import { Screen } from '@/components/ui';
import { useBabyForm } from '@/hooks/babies/useBabyForm';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

export function AddBabyScreen() {
  const form = useBabyForm();
  const isFocused = useIsFocused();
  const leaveScreen = useDiscardGuard(form.formState.isDirty && isFocused);
  return (
    <Screen>
      <NewBabyCards form={form} onCreated={leaveScreen} />
    </Screen>
  );
}
