import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from '../types/navigation';

const year = { year: Number };

/** Every screen's address, in the browser and in links that open the phone app. */
export function linksFor(serverUrl: string): LinkingOptions<StackParams> {
  return {
    prefixes: ['sofajury://', serverUrl],
    config: {
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Home: '',
            Groups: 'groups',
            Scorecards: 'scorecards',
            Guide: 'guide',
            Search: 'search',
          },
        },
        SignIn: 'sign-in',
        Settings: 'settings',
        About: 'about',
        Store: 'store',
        NewScorecard: { path: 'scorecards/new', parse: year },
        Scorecard: 'scorecards/:id',
        ShareScorecard: 'scorecards/:id/share',
        NewGroup: { path: 'groups/new', parse: year },
        Join: 'join/:code?',
        Room: 'groups/:groupId',
        Reveal: 'groups/:groupId/reveal',
        BigScreen: 'groups/:groupId/big-screen',
        ShareGroup: 'groups/:groupId/share',
        CurrentEdition: 'current',
        Contest: { path: 'contests/:year', parse: year },
        Entry: 'entries/:id',
        Artist: 'artists/:id',
        Nation: { path: 'nations/:code', parse: { code: code => code.toUpperCase() } },
        Video: 'entries/:entryId/videos/:videoId',
      },
    },
  };
}
