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
