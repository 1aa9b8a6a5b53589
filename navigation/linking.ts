import type { LinkingOptions } from '@react-navigation/native';
import { DEEP_LINK_PATHS, DEEP_LINK_PREFIX } from '../domain/deepLinks';
import type { DeepLinks } from '../services/types';
import type { RootRoutes } from './types';

/** Any other app can open a URL, so only the widgets' own paths are followed. */
function isSupportedUrl(url: string): boolean {
  return Object.values(DEEP_LINK_PATHS).some(
    path => url === DEEP_LINK_PREFIX + path,
  );
}

/** `onLinkOpened` runs before each link that arrives while the app is running. */
export function createLinkingOptions(
  deepLinks: DeepLinks,
  onLinkOpened: () => void,
): LinkingOptions<RootRoutes> {
  return {
    prefixes: [DEEP_LINK_PREFIX],
    config: {
      // Keeps the tabs under Upgrade on a cold start.
      initialRouteName: 'Tabs',
      screens: {
        Tabs: {
          screens: {
            Tonight: DEEP_LINK_PATHS.tonight,
            Week: DEEP_LINK_PATHS.week,
          },
        },
        Upgrade: DEEP_LINK_PATHS.upgrade,
      },
    },
    filter: isSupportedUrl,
    getInitialURL: () => deepLinks.getInitialUrl(),
    subscribe: listener =>
      deepLinks.subscribe(url => {
        if (isSupportedUrl(url)) {
          onLinkOpened();
          listener(url);
        }
      }),
  };
}
