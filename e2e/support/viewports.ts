export const PHONE = {
  viewport: { width: 390, height: 844 },
  deviceScaleFactor: 2,
  hasTouch: true,
  isMobile: true,
};

export const DESKTOP = {
  viewport: { width: 1360, height: 800 },
  deviceScaleFactor: 1,
  hasTouch: false,
  isMobile: false,
};

export const SMALL_PHONE_VIEWPORT = { width: 320, height: 640 };
export const TABLET_VIEWPORT = { width: 820, height: 1100 };
