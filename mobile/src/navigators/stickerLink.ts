import { readStopCode } from '@badator/contract';
import {
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

type StickerLinking = Required<
  Pick<
    LinkingOptions<ParamListBase>,
    'prefixes' | 'getInitialURL' | 'subscribe' | 'getStateFromPath'
  >
>;

/** Android keeps the last link while the process lives, and a plain launch would reopen it. */
const consumed = <Url>(url: Url): Url => {
  clearInitialURL();
  return url;
};

/** A link that names a stop opens it on top of the first screen, so that Back leads into the app. */
export const stickerLinking: StickerLinking = {
  // The system hands over only the https links of the domain in the app's config.
  prefixes: ['badator://', 'https://*'],
  // The navigator's own reader gives up after 150 ms, which a cold start can outlast.
  getInitialURL: () => consumed(getLinkingURL()),
  subscribe: (listener) => {
    const links = addEventListener('url', ({ url }) => listener(consumed(url)));
    return () => links.remove();
  },
  getStateFromPath: (path, config) => {
    const code = readStopCode(`badator://${path}`);
    if (code === null) return getStateFromPath(path, config);
    const first = config?.initialRouteName;
    const beneath = first ? [{ name: first }] : [];
    return { routes: [...beneath, { name: 'StopDetail', params: { code } }] };
  },
};
