import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Home: undefined;
  Groups: undefined;
  Scorecards: undefined;
  Guide: undefined;
  Search: undefined;
};

export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  SignIn: undefined;
  Settings: undefined;
  About: undefined;
  /** With `returnWhenUnlocked`, the store goes back to what the user was doing once they own it. */
  Store: { returnWhenUnlocked?: boolean } | undefined;

  NewScorecard: { year?: number } | undefined;
  /** `showId` opens a scorecard that is not stored until its first edit. */
  Scorecard: { id: string; showId?: string };
  ShareScorecard: { id: string };

  NewGroup: { year?: number } | undefined;
  Join: { code?: string } | undefined;
  Room: { groupId: string };
  Reveal: { groupId: string };
  BigScreen: { groupId: string };
  ShareGroup: { groupId: string };

  CurrentEdition: undefined;
  Contest: { year: number };
  Entry: { id: string };
  Artist: { id: string };
  Nation: { code: string };
  Video: { entryId: string; videoId: string };
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // React Navigation reads the app's routes from this namespace.
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
