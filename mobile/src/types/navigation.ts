import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabParams = {
  Plan: undefined;
  Favourites: undefined;
  Scan: undefined;
  Notices: undefined;
  More: undefined;
};

/** Params end up in the browser's address, so none holds a place or a position. */
export type StackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Planner: undefined;
  Results: undefined;
  JourneyDetail: undefined;
  StopDetail: { stopId: string } | { code: string };
  StopSearch: undefined;
  LineDetail: { lineId: string };
  NoticeDetail: { noticeId: string };
  Lines: undefined;
  Feedback: undefined;
  Help: undefined;
  Settings: undefined;
  Privacy: undefined;
  About: undefined;
};

export type ScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation takes its types
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
