import { useEffect } from 'react';
import { FirstBabyScreen } from '@/screens/babies/FirstBabyScreen';
import { FirstRecordScreen } from '@/screens/babies/FirstRecordScreen';
import { LoadingBabiesScreen } from '@/screens/babies/LoadingBabiesScreen';
import { useBabiesStore, useOptionalBaby } from '@/stores/babies';
import { useHasAccount } from '@/stores/session';
import { preloadHomeModules } from './preloadHomeModules';
import { TabNavigator } from './TabNavigator';

/** The bottom of the signed-in stack: onboarding until there is a baby, then the tabs. */
export function MainRoute() {
  const isListLoaded = useBabiesStore((state) => state.babies !== null);
  const guidedBabyId = useBabiesStore((state) => state.guidedBabyId);
  const baby = useOptionalBaby();
  const hasAccount = useHasAccount();
  useEffect(() => void preloadHomeModules(), []);
  // While the session is being restored, the tabs mount without their content.
  if (!hasAccount) return <TabNavigator />;
  if (!isListLoaded) return <LoadingBabiesScreen />;
  if (!baby) return <FirstBabyScreen />;
  return baby.id === guidedBabyId ? <FirstRecordScreen /> : <TabNavigator />;
}
