import { useEffect } from 'react';
import { View } from 'react-native';
import { FirstBabyScreen } from '@/screens/babies/FirstBabyScreen';
import { FirstRecordScreen } from '@/screens/babies/FirstRecordScreen';
import { LoadingBabiesScreen } from '@/screens/babies/LoadingBabiesScreen';
import { useBabiesStore, useOptionalBaby } from '@/stores/babies';
import { useHasAccount } from '@/stores/session';
import { preloadHomeModules } from './preloadHomeModules';
import { TabNavigator } from './TabNavigator';

const HIDDEN_STYLE = { opacity: 0, pointerEvents: 'none' } as const;

function Tabs({ isHidden = false }: { isHidden?: boolean }) {
  return (
    <View className="flex-1" aria-hidden={isHidden} style={isHidden && HIDDEN_STYLE}>
      <TabNavigator />
    </View>
  );
}

/** The bottom of the signed-in stack: onboarding until there is a baby, then the tabs. */
export function MainRoute() {
  const isListLoaded = useBabiesStore((state) => state.babies !== null);
  const guidedBabyId = useBabiesStore((state) => state.guidedBabyId);
  const baby = useOptionalBaby();
  const hasAccount = useHasAccount();
  useEffect(() => void preloadHomeModules(), []);
  // The tabs mount while the database opens, so that only Home's content is left to render.
  if (!hasAccount) return <Tabs isHidden />;
  if (!isListLoaded) return <LoadingBabiesScreen />;
  if (!baby) return <FirstBabyScreen />;
  return baby.id === guidedBabyId ? <FirstRecordScreen /> : <Tabs />;
}
