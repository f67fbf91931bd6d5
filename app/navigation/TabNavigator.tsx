import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { memo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { COLORS, FONTS } from '@/constants/theme';
import { GuideScreen } from '@/screens/guidance/GuideScreen';
import { HealthScreen } from '@/screens/health/HealthScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { MoreScreen } from '@/screens/more/MoreScreen';
import { TrendsScreen } from '@/screens/trends/TrendsScreen';
import { useOptionalBaby } from '@/stores/babies';
import { useHasAccount } from '@/stores/session';

const TAB_BAR_HEIGHT = 60;
const TAB_ICONS = {
  Home: 'home',
  Trends: 'stats-chart',
  Guide: 'sparkles',
  Health: 'medkit',
  More: 'grid',
} as const;

export type TabParamList = Record<keyof typeof TAB_ICONS, undefined>;

const Tab = createBottomTabNavigator<TabParamList>();

/** Scenes are transparent, so an unfocused one is hidden. Switching baby resets a scene's state. */
function TabScene({ children }: PropsWithChildren) {
  const baby = useOptionalBaby();
  const hasAccount = useHasAccount();
  const isFocused = useIsFocused();
  if (!baby || !hasAccount) return null;
  return (
    <View key={baby.id} className="flex-1" style={{ display: isFocused ? 'flex' : 'none' }}>
      {children}
    </View>
  );
}

export const TabNavigator = memo(function TabNavigator() {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={({ route: { name } }) => ({
        headerShown: false,
        title: t(`tabs.${name}`),
        tabBarAccessibilityLabel: t(`tabs.${name}`),
        tabBarIcon: ({ focused, color }) => (
          <Icon
            name={focused ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
            size={24}
            color={color}
          />
        ),
        tabBarActiveTintColor: COLORS.white,
        tabBarInactiveTintColor: COLORS.muted,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: FONTS.strong,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 16,
        },
        tabBarStyle: {
          backgroundColor: COLORS.panel,
          borderColor: COLORS.hairline,
          height: TAB_BAR_HEIGHT + bottom,
        },
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Trends" getComponent={() => TrendsScreen} />
      <Tab.Screen name="Guide" getComponent={() => GuideScreen} />
      <Tab.Screen name="Health" getComponent={() => HealthScreen} />
      <Tab.Screen name="More" getComponent={() => MoreScreen} />
    </Tab.Navigator>
  );
});
