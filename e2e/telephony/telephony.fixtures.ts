import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import type { Page } from '@playwright/test';

import { getMediaAddress } from '../../server/test/support/network-namespace';
import { SupervisedProcess } from '../../server/test/support/supervised-process';
import { test as conferenceTest } from '../conferences/conference.fixtures';
import { installSyntheticMedia } from '../conferences/synthetic-media';
import { getButton } from '../support/messaging.actions';
import type { TestMember } from '../support/test-organisation';
import { type AnswerMode, DeskPhone } from './desk-phone';
import { expectRegistrationState } from './telephony.actions';

interface WorkerFixtures {
  sipProfile: { isSecure: boolean; codec: 'pcma' | 'pcmu' };
  kamailio: SupervisedProcess;
}

interface TestFixtures {
  answerMode: AnswerMode;
  /** `anonymous` withholds the phone's number. */
  sipUsername: '3001' | 'anonymous';
  phone: DeskPhone;
  /** A member whose app shows the dial pad. */
  anna: TestMember & { page: Page };
}

async function replaceInFile(file: string, oldText: string, newText: string) {
  await writeFile(file, (await readFile(file, 'utf8')).replace(oldText, newText));
}

/** Janus and Kamailio share one self-signed certificate. */
async function createCertificate(directory: string) {
  const options = 'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout - -subj'.split(' ');
  const { stdout } = await promisify(execFile)('openssl', [...options, `/CN=${getMediaAddress()}`]);
  await writeFile(path.join(directory, 'agent.pem'), stdout);
  await writeFile(path.join(directory, 'cafile.pem'), stdout);
}

/** Adds Kamailio as the PBX and baresip as a desk phone. Janus is set up as docs/telephony.md describes. */
export const test = conferenceTest.extend<TestFixtures, WorkerFixtures>({
  sipProfile: [
    { isSecure: true, codec: 'pcma' },
    { scope: 'worker', option: true },
  ],

  deployDirectory: [
    async ({ deployDirectory, sipProfile }, provideFixture) => {
      const directory = await mkdtemp(path.join(tmpdir(), 'sotto-telephony-'));
      const sipFile = path.join(directory, 'janus/janus.plugin.sip.jcfg');
      await cp(deployDirectory, directory, { recursive: true });
      await createCertificate(directory);
      await replaceInFile(path.join(directory, 'janus/janus.jcfg'), 'libjanus_sip.so,', '');
      await replaceInFile(sipFile, '/etc/janus/sip-tls', directory);
      if (sipProfile.isSecure) await replaceInFile(sipFile, '127.0.0.1', getMediaAddress());
      // Kamailio relays no media, so the phone must reach Janus itself.
      await replaceInFile(sipFile, 'local_ip', `local_media_ip = "${getMediaAddress()}"\nlocal_ip`);
      await provideFixture(directory);
      await rm(directory, { recursive: true });
    },
    { scope: 'worker' },
  ],

  kamailio: [
    async ({ deployDirectory }, provideFixture) => {
      const configFile = path.join(deployDirectory, 'kamailio.cfg');
      await cp(path.join(__dirname, 'kamailio.cfg'), configFile);
      const args = ['-DD', '-f', configFile, '-Y', deployDirectory, '-w', deployDirectory, '--atexit=no'];
      const kamailio = new SupervisedProcess({ command: 'kamailio', args, readyText: 'PBX is ready' });
      await kamailio.start();
      await provideFixture(kamailio);
      await kamailio.stop();
    },
    { scope: 'worker', auto: true },
  ],

  serverSettings: [
    ({ serverSettings, sipProfile }, provideFixture) =>
      provideFixture({
        ...serverSettings,
        SIP_URL: sipProfile.isSecure ? `sips:${getMediaAddress()}:5061` : 'sip:127.0.0.1:5060',
        SIP_USERNAME: 'sotto',
        SIP_PASSWORD: 'sip-test-password',
        SIP_CODEC: sipProfile.codec,
      }),
    { scope: 'worker' },
  ],

  answerMode: ['manual', { option: true }],

  sipUsername: ['3001', { option: true }],

  phone: async ({ deployDirectory, sipProfile, sipUsername, answerMode, organisation }, provideFixture) => {
    await organisation.admin.api.put('/admin/telephony', { body: { numberPatterns: ['3XXX', '+44!'] } });
    await expectRegistrationState(organisation, 'registered');
    const phone = new DeskPhone(await mkdtemp(path.join(deployDirectory, 'phone-')));
    await phone.configureAndStart({ sipUsername, hasSrtp: sipProfile.isSecure, answerMode });
    await provideFixture(phone);
    await phone.stop();
  },

  // The first node owns the registration, so every call of Anna's crosses two nodes.
  anna: async ({ organisation, openApp, secondNodeUrl }, provideFixture) => {
    const member = await organisation.createMember('Anna Berg');
    const page = await openApp({ email: member.user.email, path: 'calls', nodeUrl: secondNodeUrl });
    await installSyntheticMedia(page);
    await getButton(page, 'Dial pad').first().click();
    await provideFixture({ ...member, page });
  },
});
