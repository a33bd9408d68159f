import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useServices } from '../context/hooks';
import { AboutScreen } from '../screens/account/AboutScreen';
import { SettingsScreen } from '../screens/account/SettingsScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { JoinScreen } from '../screens/groups/JoinScreen';
import { NewGroupScreen } from '../screens/groups/NewGroupScreen';
import { RoomScreen } from '../screens/groups/RoomScreen';
import { ArtistScreen } from '../screens/guide/ArtistScreen';
import { ContestScreen } from '../screens/guide/ContestScreen';
import { CurrentEditionScreen } from '../screens/guide/CurrentEditionScreen';
import { EntryScreen } from '../screens/guide/EntryScreen';
import { VideoScreen } from '../screens/guide/VideoScreen';
import { NewScorecardScreen } from '../screens/scorecards/NewScorecardScreen';
import { ScorecardScreen } from '../screens/scorecards/ScorecardScreen';
import { StoreScreen } from '../screens/store/StoreScreen';
import type { StackParams } from '../types/navigation';
import { browsingLayout, catalogueLayout, plainLayout } from './layouts';
import { lazyScreens, usePreloadLazyScreens } from './lazyScreens';
import { linksFor } from './links';
import { navigationTheme } from './navigationTheme';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator() {
  const { serverUrl } = useServices().device;
  const linking = useMemo(() => linksFor(serverUrl), [serverUrl]);
  usePreloadLazyScreens();

  return (
    <NavigationContainer
      theme={navigationTheme}
      linking={linking}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} layout={plainLayout} />
        <Stack.Group screenLayout={plainLayout}>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Store" component={StoreScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={catalogueLayout}>
          <Stack.Screen name="NewScorecard" component={NewScorecardScreen} />
          <Stack.Screen name="Scorecard" component={ScorecardScreen} />
          <Stack.Screen name="ShareScorecard" component={lazyScreens.shareScorecard.Screen} />
          <Stack.Screen name="NewGroup" component={NewGroupScreen} />
          <Stack.Screen name="Join" component={JoinScreen} />
          <Stack.Screen name="Room" component={RoomScreen} />
          <Stack.Screen name="Reveal" component={lazyScreens.reveal.Screen} />
          <Stack.Screen name="BigScreen" component={lazyScreens.bigScreen.Screen} />
          <Stack.Screen name="ShareGroup" component={lazyScreens.shareGroup.Screen} />
          <Stack.Screen name="Video" component={VideoScreen} />
        </Stack.Group>
        <Stack.Group screenLayout={browsingLayout}>
          <Stack.Screen name="CurrentEdition" component={CurrentEditionScreen} />
          <Stack.Screen name="Contest" component={ContestScreen} />
          <Stack.Screen name="Entry" component={EntryScreen} />
          <Stack.Screen name="Artist" component={ArtistScreen} />
          <Stack.Screen name="Nation" component={lazyScreens.nation.Screen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
