import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '../components/Icon';
import { colors } from '../components/theme';
import { GroupsScreen } from '../screens/groups/GroupsScreen';
import { GuideScreen } from '../screens/guide/GuideScreen';
import { SearchScreen } from '../screens/guide/SearchScreen';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ScorecardsScreen } from '../screens/scorecards/ScorecardsScreen';
import { AdSlot } from '../screens/store/AdSlot';
import type { TabParams } from '../types/navigation';
import { catalogueLayout } from './layouts';

const TAB_BAR_HEIGHT = 58;

const Tab = createBottomTabNavigator<TabParams>();

const TABS: { name: keyof TabParams; screen: ComponentType; on: IconName; off: IconName }[] = [
  { name: 'Home', screen: HomeScreen, on: 'sofa', off: 'sofa-outline' },
  { name: 'Groups', screen: GroupsScreen, on: 'account-group', off: 'account-group-outline' },
  {
    name: 'Scorecards',
    screen: ScorecardsScreen,
    on: 'clipboard-list',
    off: 'clipboard-list-outline',
  },
  { name: 'Guide', screen: GuideScreen, on: 'book-open-variant', off: 'book-open-variant-outline' },
  { name: 'Search', screen: SearchScreen, on: 'magnify', off: 'magnify' },
];

export function TabNavigator() {
  const { t } = useTranslation('navigation');
  const insets = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / TABS.length;

  return (
    <Tab.Navigator
      screenLayout={catalogueLayout}
      tabBar={props => (
        <>
          <AdSlot />
          <BottomTabBar {...props} />
        </>
      )}
      screenOptions={{
        headerShown: false,
        // The bar has a fixed height, and Android would scale the labels out of it.
        tabBarAllowFontScaling: false,
        tabBarInactiveTintColor: colors.quiet,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: [styles.label, { maxWidth: tabWidth }],
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, screen, on, off }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={screen}
          options={{
            title: t(name),
            tabBarAccessibilityLabel: t(name),
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? on : off} color={focused ? 'mine' : 'quiet'} />
            ),
          }}
        />
      ))}
    </Tab.Navigator>
  );
}

const styles = StyleSheet.create({
  // The label takes the item's padding too, so that five fit on a 320-point screen.
  label: { fontSize: 11, lineHeight: 15, marginHorizontal: -5 },
});
