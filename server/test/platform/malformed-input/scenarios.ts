import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { afterAll, onTestFinished } from 'vitest';
import { startS3Server, startWebDavServer } from '../../../dev/sample-plugins/local-drives.js';
import { startMailServer } from '../../../dev/sample-plugins/local-mail-server.js';
import type { LocalServer } from '../../../dev/sample-plugins/local-server.js';
import { DEFAULT_CONTENT, getLinkUrl, registerFile, sendFile } from '../../attachments/file-transfers.js';
import { AUDIO_ONLY } from '../../calls/call-party.js';
import { startStubJanus } from '../../conferences/stub-janus.js';
import { postMeeting } from '../../meetings/meeting-fixture.js';
import { Participant } from '../../messaging/participants.js';
import { attachFile, CREDENTIALS, putLink } from '../../plugins/plugin-actions.js';
import { LocalPushService } from '../../push/local-push-service.js';
import { createMemberWithPassword, PASSWORD, startSignIn } from '../../support/sign-in.js';
import { useTemporaryDirectory } from '../../support/temporary-directory.js';
import type { TestMember } from '../../support/test-member.js';
import { generateExtension, useTestServer } from '../../support/test-server.js';
import type { FieldValues } from './input-arbitraries.js';

interface Members {
  /** An admin who owns a group with `peer`. */
  caller: Participant;
  peer: TestMember;
}

/** Creates what an operation refers to, and returns its field values: one set for each variant. */
type Scenario = (members: Members) => FieldValues[] | Promise<FieldValues[]>;

const directory = useTemporaryDirectory();
const drives = [
  await startWebDavServer(join(directory, 'webdav'), CREDENTIALS),
  await startS3Server(join(directory, 's3')),
];
const mailServer = await startMailServer({ ...CREDENTIALS, password: 'mail password' });
const providers = [...drives, mailServer];
await Promise.all(drives.map((drive) => drive.writeFile('a.txt', 'Text')));
await mailServer.addMail({ subject: 'Terms', text: 'Text' });
const pushService = await new LocalPushService().listen();
const janus = await startStubJanus();
afterAll(async () => {
  pushService.close();
  await Promise.all(providers.map((provider) => provider.stop()));
});

export const server = useTestServer({ janus: janus.settings, webPushHosts: [pushService.host] });

function getLinkToken(url: string) {
  return new URL(url).searchParams.get('token');
}

async function archiveGroup({ caller }: Members) {
  const { body } = await caller.put(`/admin/conversations/${caller.conversationId}/archiving`, {
    enabled: true,
  });
  await sendFile(caller);
  return { id: String(body.archiveFolderId), entryNumber: 2, scope: 'folder' };
}

async function createMeeting({ caller }: Members) {
  const { body } = await postMeeting(server, caller, { startAt: server.clock.now().toISOString() });
  return { id: body.id, code: body.code, startAt: body.startAt, durationMin: body.durationMin };
}

async function joinConference({ caller, peer }: Members) {
  const { code } = await createMeeting({ caller, peer });
  await caller.post('/meetings/join', { code });
  const { id: callId, participants } = (await peer.post('/meetings/join', { code })).body;
  const { generation } = await caller.socket.emitOk('call:connect', { callId, media: AUDIO_ONLY });
  const generations = { generation, senderGeneration: generation, recipientGeneration: generation };
  return { id: callId, callId, participantId: participants[1].id, ...generations };
}

function getPluginFields({ provider, address }: LocalServer) {
  return { provider, name: provider, address, ...mailServer.address, ...address };
}

async function connectPlugins({ caller }: Members, providerServers: LocalServer[]) {
  for (const providerServer of providerServers) {
    const { provider, address } = providerServer;
    await caller.patch(`/admin/plugins/${provider}`, { name: provider, address, enabled: true }).expect(204);
    await putLink(caller, providerServer).expect(200);
  }
  return providerServers.map(({ provider, credentials }) => ({ provider, ...credentials }));
}

async function findMail({ caller }: Members) {
  const { body } = await caller.get('/plugins/mail/messages').expect(200);
  return { mailbox: 'INBOX', uid: 1, uidValidity: body.uidValidity ?? body.items[0].uidValidity };
}

/** The first pattern that matches an operation's name applies. */
const SCENARIOS: [RegExp, Scenario][] = [
  [/auth\/devices\//, async ({ caller }) => [{ id: (await server.addDevice(caller)).deviceId }]],
  [/auth\/login/, ({ caller }) => [{ username: caller.user.email, password: PASSWORD }]],
  [/auth\/change-password/, () => [{ currentPassword: PASSWORD }]],
  [
    /auth\/(resend|verify)/,
    async ({ caller }) => {
      const challenge = await startSignIn(server, caller.user.email);
      server.clock.advanceMinutes(1);
      return [challenge];
    },
  ],
  [
    /auth\/set-password/,
    async ({ caller, peer }) => {
      await caller.post(`/admin/users/${peer.id}/password-reset`);
      return [{ token: await server.mailer.waitForLinkToken(peer.user.email) }];
    },
  ],
  [/admin\/users\/import/, () => [{ content: 'Name,Email,Extension\nAda Berg,ada@bank.example,2140' }]],
  [/admin\/users\//, ({ peer }) => [{ id: peer.id }]],
  [/connection-test/, () => drives.map(getPluginFields)],
  [/admin\/plugins\//, () => [getPluginFields(mailServer)]],
  [/admin\/telephony/, () => [{ numberPatterns: ['3XXX'] }]],
  [/archive\/participants/, async (members) => [{ ...(await archiveGroup(members)), id: members.peer.id }]],
  [
    /archive\/download/,
    async (members) => {
      const query = { ...(await archiveGroup(members)), format: 'csv' };
      return [
        { token: getLinkToken((await members.caller.get('/archive/export-link').query(query)).body.url) },
      ];
    },
  ],
  [/archive\//, async (members) => [await archiveGroup(members)]],
  [
    /POST \/attachments/,
    () => ['video', 'voice'].map((kind) => ({ kind, mime: 'audio/mp4', durationMs: 1 })),
  ],
  [/attachments\//, async ({ caller }) => [{ id: (await sendFile(caller)).attachmentId }]],
  [
    /PUT \/files/,
    async ({ caller }) => {
      const { id, uploadUrl } = await registerFile(caller);
      return [
        { id, variant: 'content', token: getLinkToken(uploadUrl), content: DEFAULT_CONTENT.toString() },
      ];
    },
  ],
  [
    /GET \/files/,
    async ({ caller }) => {
      const { attachmentId: id } = await sendFile(caller);
      return [{ id, variant: 'content', token: getLinkToken(await getLinkUrl(caller, id)) }];
    },
  ],
  [/plugins\/(drives|links)/, (members) => connectPlugins(members, drives)],
  [
    /plugins\/mail/,
    async (members) => {
      await connectPlugins(members, [mailServer]);
      return [await findMail(members)];
    },
  ],
  [
    /PUT \/plugins\/transfers/,
    async (members) => {
      await connectPlugins(members, providers);
      const { id: messageId } = await sendFile(members.caller);
      const targets = { path: 'a.txt', directoryPath: '', recipients: ['ben@bank.example'] };
      return [{ id: randomUUID, messageId, ...targets, ...(await findMail(members)) }];
    },
  ],
  [
    /plugins\/transfers/,
    async (members) => {
      await connectPlugins(members, drives);
      const id = randomUUID();
      await attachFile(members.caller, { provider: 'drive_a', path: 'a.txt' }, id);
      return [{ id }];
    },
  ],
  [
    /message:send/,
    () => [
      { kind: 'text', body: '@Ben hello' },
      { kind: 'location', lat: 1, lng: 1 },
    ],
  ],
  [
    / \/messages|message:/,
    async ({ caller }) => {
      const { id } = await caller.sendText('Pay 100');
      return [{ id, messageId: id, emoji: '👍' }];
    },
  ],
  [/message-days/, () => [{ month: '2027-01', timeZone: 'Europe/Zurich' }]],
  [/POST \/calls$/, ({ peer }) => [{ kind: 'voice', userId: peer.id }, { kind: 'extension' }]],
  [/calls\/extensions/, ({ peer }) => [{ extension: peer.user.extension }]],
  [
    /calls\/.*\/(answer|decline)/,
    async ({ caller, peer }) => [
      { id: (await peer.post('/calls', { kind: 'voice', userId: caller.id })).body.id },
    ],
  ],
  [
    /call:invite/,
    async (members) => [{ ...(await joinConference(members)), userId: (await server.createMember()).id }],
  ],
  [
    /calls\/\{|call:|conference:join/,
    async (members) => [{ ...(await joinConference(members)), number: '3001', digit: '1' }],
  ],
  [
    /conference:/,
    async (members) => {
      const { callId, generation } = await joinConference(members);
      await members.caller.socket.emitOk('conference:join', { callId, generation, sdp: 'offer' });
      return [{ callId, generation, linkName: 'audio' }];
    },
  ],
  [/meetings/, async (members) => [await createMeeting(members)]],
  [/push\/registration/, () => [{ pushEndpoint: pushService.createSubscription().pushEndpoint }]],
  [
    /maps\/tiles/,
    async ({ caller }) => [
      { zoom: 11, x: 327, y: 791, token: (await caller.get('/maps/tile-set')).body.token },
    ],
  ],
];

/** Returns a caller who may use the operation, and field values under which it succeeds. */
export async function prepareOperation(operationName: string) {
  const [admin, peer] = await Promise.all([
    createMemberWithPassword(server, { roles: ['member', 'admin'] }),
    server.createMember(),
  ]);
  const { body: group } = await admin.post('/conversations', {
    type: 'group',
    title: 'Atlas',
    memberIds: [peer.id],
  });
  const caller = await Participant.connect(admin, group.id);
  onTestFinished(() => caller.socket.close());
  const defaults = {
    id: group.id,
    conversationId: group.id,
    ownerId: caller.id,
    userId: peer.id,
    userIds: [peer.id],
    memberIds: [peer.id],
    clientId: randomUUID,
    email: () => `${randomUUID()}@bank.example`,
    extension: generateExtension,
    language: 'en',
  };
  const scenario = SCENARIOS.find(([pattern]) => pattern.test(operationName))?.[1];
  const variants = (await scenario?.({ caller, peer })) ?? [{}];
  return { caller, variants: variants.map((overrides) => ({ defaults, overrides })) };
}
