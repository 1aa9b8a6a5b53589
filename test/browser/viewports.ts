export const VIEWPORTS = {
  small: { width: 320, height: 568 },
  regular: { width: 390, height: 844 },
};

/** The status bar and home indicator of a phone of each size. */
export const SAFE_AREA_INSETS = {
  small: { top: 20, bottom: 0 },
  regular: { top: 47, bottom: 34 },
};
