import { type BottomTabNavigationOptions, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName, Stripes } from '@/components/ui';
import { BoardsScreen } from '@/features/board';
import { HomeScreen } from '@/features/home';
import { LeaguesScreen } from '@/features/league';
import { ProfileScreen } from '@/features/player';
import { TeamsScreen } from '@/features/team';
import { COLORS, FONTS } from '@/theme/tokens';
import type { Board } from '@domain/board/types';

export type TabParams = {
  Home: undefined;
  Leagues: undefined;
  Teams: undefined;
  Boards: { board: Board } | undefined;
  Profile: undefined;
};

const Tab = createBottomTabNavigator<TabParams>();

const TAB_BAR_HEIGHT = 60;

function buildTabOptions(title: string, selectedIcon: IconName, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon name={focused ? selectedIcon : icon} size={24} color={focused ? 'accent' : 'tertiary'} />
    ),
  };
}

function renderTabBarBackground(): ReactElement {
  return (
    <View className="flex-1 bg-surfaceHeader">
      <Stripes />
    </View>
  );
}

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <Tab.Navigator
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: COLORS.accent,
        tabBarInactiveTintColor: COLORS.textTertiary,
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: { fontFamily: FONTS.strong, fontWeight: 'normal', fontSize: 11, lineHeight: 14 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 4 },
        tabBarBackground: renderTabBarBackground,
      }}
    >
      <Tab.Screen
        name="Home"
        component={HomeScreen}
        options={buildTabOptions(t('common.tabs.home'), 'home', 'home-outline')}
      />
      <Tab.Screen
        name="Leagues"
        component={LeaguesScreen}
        options={buildTabOptions(t('common.tabs.leagues'), 'trophy', 'trophy-outline')}
      />
      <Tab.Screen
        name="Teams"
        component={TeamsScreen}
        options={buildTabOptions(t('common.tabs.teams'), 'shield', 'shield-outline')}
      />
      <Tab.Screen
        name="Boards"
        component={BoardsScreen}
        options={buildTabOptions(t('common.tabs.boards'), 'chatbubbles', 'chatbubbles-outline')}
      />
      <Tab.Screen
        name="Profile"
        component={ProfileScreen}
        options={buildTabOptions(t('common.tabs.profile'), 'person', 'person-outline')}
      />
    </Tab.Navigator>
  );
}
