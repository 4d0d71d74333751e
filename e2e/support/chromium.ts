import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Chromium reads only the last `--disable-features`, so these repeat the defaults of Playwright. */
const FEATURES_DISABLED_BY_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'SuppressFullscreenFromUnfocusedView',
  'TcpPortRandomizationWin',
  'ThirdPartyStoragePartitioning',
];
/** Rendering the address bar's pop-ups takes about a second of CPU time for each browser context. */
const ADDRESS_BAR_FEATURES = ['WebUIOmniboxAimPopup', 'WebUIOmniboxPopup'];

/** Starts a second renderer process for each browser context, which no test uses. */
const SPARE_RENDERER_FEATURE = 'SpareRendererForSitePerProcess';
const DISABLED_FEATURES = [
  ...FEATURES_DISABLED_BY_PLAYWRIGHT,
  ...ADDRESS_BAR_FEATURES,
  SPARE_RENDERER_FEATURE,
];

/** A file that sets other launch options gets a new worker, and with it a new browser and server. */
export const CHROMIUM_ARGUMENTS = [
  // A synthetic camera and a microphone that beeps. The low frame rate keeps a mesh of four browsers cheap.
  '--use-fake-device-for-media-stream=fps=4',
  '--allow-loopback-in-peer-connection',
  // The others keep the browser from contacting any host on its own.
  '--disable-background-networking',
  '--disable-component-update',
  `--disable-features=${DISABLED_FEATURES.join(',')}`,
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
];

export function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH in .env.');
  return executablePath;
}
