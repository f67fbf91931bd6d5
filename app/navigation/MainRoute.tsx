import { FirstBabyScreen } from '@/screens/babies/FirstBabyScreen';
import { FirstRecordScreen } from '@/screens/babies/FirstRecordScreen';
import { LoadingBabiesScreen } from '@/screens/babies/LoadingBabiesScreen';
import { useBabiesStore, useOptionalBaby } from '@/stores/babies';
import { TabNavigator } from './TabNavigator';

/** The bottom of the signed-in stack: onboarding until there is a baby, then the tabs. */
export function MainRoute() {
  const isListLoaded = useBabiesStore((state) => state.babies !== null);
  const guidedBabyId = useBabiesStore((state) => state.guidedBabyId);
  const baby = useOptionalBaby();
  if (!isListLoaded) return <LoadingBabiesScreen />;
  if (!baby) return <FirstBabyScreen />;
  return baby.id === guidedBabyId ? <FirstRecordScreen /> : <TabNavigator />;
}
