import { Platform } from 'react-native';

/** What differs between the two stores and their phones. */
export const STOREFRONT = Platform.select({
  ios: {
    name: 'the App Store',
    termsUrl:
      'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
    subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    lockScreenRequirement: null,
    widgetSteps: [
      'Touch and hold your Home Screen, then tap Edit or +.',
      'Search for Dinnerwheel and add This Week.',
      'For the Lock Screen, touch and hold it, then tap Customise.',
    ],
  },
  default: {
    name: 'Google Play',
    termsUrl: 'https://play.google.com/about/play-terms/',
    subscriptionsUrl:
      'https://play.google.com/store/account/subscriptions?package=app.dinnerwheel',
    lockScreenRequirement:
      'Not every Android phone supports lock-screen widgets.',
    widgetSteps: [
      'Touch and hold your home screen, then tap Widgets.',
      'Find Dinnerwheel and drag This Week into place.',
      'Add the lock-screen widget in your phone’s settings, if it offers them.',
    ],
  },
});
