import type { LinkingOptions, Route } from '@react-navigation/native';

import type { StackParams } from '@/types/navigation';

import { stickerLinking } from './stickerLink';

/** Each of these screens needs one of its params to have anything to show. */
const SUBJECTS: Partial<Record<string, string[]>> = {
  StopDetail: ['stopId', 'code'],
  LineDetail: ['lineId'],
  NoticeDetail: ['noticeId'],
};

const hasSubject = ({
  name,
  params = {},
}: Omit<Route<string>, 'key'>): boolean => {
  const needed = SUBJECTS[name];
  return (
    !needed ||
    Object.entries(params).some(
      ([key, value]) =>
        needed.includes(key) && typeof value === 'string' && value !== '',
    )
  );
};

/** The web app shares its origin with the API, so every screen but Home lives under `/app`. */
export const linking: LinkingOptions<StackParams> = {
  ...stickerLinking,
  // An address that was cut short opens Home, as an unknown one does.
  getStateFromPath: (path, config) => {
    const state = stickerLinking.getStateFromPath(path, config);
    return state?.routes.every(hasSubject) ? state : undefined;
  },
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
