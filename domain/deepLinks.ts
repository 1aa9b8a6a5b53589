export const DEEP_LINK_PREFIX = 'dinnerwheel://';

/** The widgets' Swift and Kotlin code opens the same paths. */
export const DEEP_LINK_PATHS = {
  tonight: 'tonight',
  week: 'week',
  upgrade: 'upgrade',
} as const;
