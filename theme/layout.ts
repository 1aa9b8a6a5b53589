export const GUTTER = 20;
export const TAB_BAR_HEIGHT = 62;
export const TRANSITION_DURATION_MS = 220;

/** The space that a one-line toast takes above the tab bar or a footer. */
export const TOAST_CLEARANCE = 76;

// `boxShadow` draws the same on both platforms, where Tailwind's shadow classes do not.
export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(34, 24, 19, 0.06)' },
  thumb: { boxShadow: '0 1px 3px rgba(34, 24, 19, 0.35)' },
  floating: { boxShadow: '0 6px 20px rgba(34, 24, 19, 0.14)' },
};
