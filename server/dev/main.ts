import type { RequestHandler } from 'express';
import { networkInterfaces } from 'node:os';
import { createApplication, startApplication } from '../src/application.js';
import { runCommand } from '../src/commands/run-command.js';
import { SystemClock } from '../src/common/clock.js';
import type { Config } from '../src/config/config.js';
import { WEB_APP_PATH } from '../src/http/web-app.router.js';
import { loadDevConfig } from './dev-config.js';
import { Mailbox, MAILBOX_PATH } from './mailbox.js';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE } from './sample-people.js';
import { startSamplePlugins } from './sample-plugins.js';
import { seedDatabase } from './seed.js';

/** Expo's dev server, on whichever port it took, by loopback or by a private address. */
const EXPO_ORIGIN_PATTERN = /^http:\/\/(localhost|(127|10|192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+)+):\d+$/;
const DEFAULT_EXPO_PORT = 8081;

function getAppUrl(): string {
  return `http://localhost:${process.env.RCT_METRO_PORT ?? DEFAULT_EXPO_PORT}`;
}

/** Mailed links point at the web build, which Expo's dev server replaces here. */
const redirectToExpo: RequestHandler = (request, response) =>
  response.redirect(getAppUrl() + request.originalUrl);

function printInstructions(port: number): void {
  const lanAddress = Object.values(networkInterfaces())
    .flat()
    .find((address) => address?.family === 'IPv4' && !address.internal)?.address;
  const logins = [SAMPLE_PEOPLE.elena, SAMPLE_PEOPLE.jonas, SAMPLE_PEOPLE.amara, SAMPLE_PEOPLE.ruth];
  console.log(`
Sotto is running.

  App              ${getAppUrl()}
  Server           http://localhost:${port}
  From a phone     ${lanAddress ? `http://${lanAddress}:${port}` : 'this computer is on no network'}
  Sign-in codes    http://localhost:${port}${MAILBOX_PATH}

Test logins, all with the password ${SAMPLE_PASSWORD}

${logins.map(({ email, roles }) => `  ${email.padEnd(32)}${roles.join(', ')}`).join('\n')}
`);
}

await runCommand(async () => {
  const devConfig = loadDevConfig();
  const config: Config = {
    ...devConfig,
    listenHost: null,
    allowedOrigins: [...devConfig.allowedOrigins, EXPO_ORIGIN_PATTERN],
    webDirectory: null,
  };
  await seedDatabase(config);
  const mailbox = new Mailbox();
  const app = await createApplication({ config, clock: new SystemClock(), mailer: mailbox });
  app.use(mailbox.createRouter());
  app.use(WEB_APP_PATH, redirectToExpo);
  app.enableShutdownHooks(['SIGINT', 'SIGTERM']);
  await startApplication(app);
  await startSamplePlugins(app);
  printInstructions(config.port);
});
