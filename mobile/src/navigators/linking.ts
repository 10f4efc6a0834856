import type { LinkingOptions } from '@react-navigation/native';

import type { StackParams } from '@/types/navigation';

import { stickerLinking } from './stickerLink';

/** The web app shares its origin with the API, so every screen but Home lives under `/app`. */
export const linking: LinkingOptions<StackParams> = {
  ...stickerLinking,
  config: {
    // Whatever a link opens, Back leads to the tabs.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        path: '',
        screens: {
          Plan: '',
          Favourites: 'app/favourites',
          Scan: 'app/scan',
          Notices: 'app/notices',
          More: 'app/more',
        },
      },
      Planner: 'app/plan',
      Results: 'app/results',
      JourneyDetail: 'app/journey',
      StopDetail: 'app/stop',
      StopSearch: 'app/stop-search',
      LineDetail: 'app/line',
      NoticeDetail: 'app/notice',
      Lines: 'app/lines',
      Feedback: 'app/feedback',
      Help: 'app/help',
      Settings: 'app/settings',
      Privacy: 'app/privacy',
      About: 'app/about',
    },
  },
};
