import { createStore } from 'zustand';

import { ApiClient } from '@/infrastructure/api/api.client';
import type { CreateUserRequest, User, VerifyRequest } from '@/infrastructure/api/api.generated';
import { AppActivityTracker } from '@/infrastructure/app-activity/app-activity.tracker';
import { RealtimeConnection } from '@/infrastructure/realtime/realtime.connection';

import { ProductionServer } from './production-server';
import { SAMPLE_ADMIN_EMAIL, SAMPLE_MEMBER_EMAIL } from './sample-firm';
import { SamplePlugins } from './sample-plugins';

export const ORGANISATION_NAME = 'Halden Capital';
/** The sample firm's password, which every account created here also gets. */
export const PASSWORD = 'halden-sample-password';

const ADMIN = { email: SAMPLE_ADMIN_EMAIL, name: 'Amara Okafor' };
const BOOTSTRAP_COMMAND = [
  'bootstrap',
  '--',
  `--org-name=${ORGANISATION_NAME}`,
  `--admin-email=${ADMIN.email}`,
  `--admin-name=${ADMIN.name}`,
];

/** An account, signed in on a device without an interface. */
export interface TestMember {
  user: User;
  accessToken: string;
  deviceId: string;
  api: ApiClient;
}

/** Arranges accounts on a production server, through its public API and its mails only. */
export class TestOrganisation {
  readonly server: ProductionServer;
  admin!: TestMember;

  private readonly connections: RealtimeConnection[] = [];
  private readonly samplePlugins = new SamplePlugins();
  private nextExtension = 5000;

  constructor(serverSettings: Record<string, string>) {
    this.server = new ProductionServer(serverSettings);
  }

  async start({ hasSampleData }: { hasSampleData: boolean }) {
    await this.server.start(hasSampleData ? ['seed'] : BOOTSTRAP_COMMAND);
    if (!hasSampleData) await this.acceptInvitation(ADMIN.email);
    this.admin = await this.signIn(ADMIN.email);
    if (hasSampleData) {
      await this.samplePlugins.start();
      await this.samplePlugins.connectMember(this.admin.api, (await this.signIn(SAMPLE_MEMBER_EMAIL)).api);
    }
  }

  async stop() {
    await this.samplePlugins.stop();
    this.connections.forEach((connection) => connection.close());
    return this.server.stop();
  }

  /** Creates an account whose invitation is still unread. Its e-mail address is unique; its name need not be. */
  inviteMember(displayName: string, fields: Partial<CreateUserRequest> = {}) {
    const extension = String(this.nextExtension++);
    return this.admin.api.post('/admin/users', {
      body: {
        displayName,
        extension,
        email: `member${extension}@halden.example`,
        roles: ['member'],
        ...fields,
      },
    });
  }

  async createMember(displayName: string, fields: Partial<CreateUserRequest> = {}) {
    const { email } = await this.inviteMember(displayName, fields);
    await this.acceptInvitation(email);
    return this.signIn(email);
  }

  async signIn(
    email: string,
    device: Pick<VerifyRequest, 'platform' | 'deviceName'> = { platform: 'ios' },
  ): Promise<TestMember> {
    const api = this.createApiClient();
    const { challengeId } = await api.post('/auth/login', { body: { username: email, password: PASSWORD } });
    const oneTimeCode = await this.server.mailbox.readOneTimeCode(email);
    const result = await api.post('/auth/verify', { body: { challengeId, oneTimeCode, ...device } });
    return { ...result, api: this.createApiClient(result.accessToken) };
  }

  /** Opens a socket for `member`, who is online until it closes. */
  async connectSocket({ accessToken }: TestMember, serverUrl = this.server.url) {
    const connection: RealtimeConnection = new RealtimeConnection({
      serverUrl,
      accessToken,
      connectivity: { isOnline: createStore(() => true), networkType: createStore(() => 'unknown') },
      appActivity: new AppActivityTracker(),
      onSessionEnded: () => connection.close(),
    });
    this.connections.push(connection);
    connection.open();
    await new Promise((resolve) => connection.status.subscribe(resolve));
    return connection;
  }

  /** Sets the password from the invitation's link, and returns that link. */
  async acceptInvitation(email: string) {
    const link = await this.server.mailbox.readPasswordLink(email);
    const token = new URLSearchParams(new URL(link).hash.slice(1)).get('token')!;
    await this.createApiClient().post('/auth/set-password', { body: { token, password: PASSWORD } });
    return link;
  }

  private createApiClient(accessToken?: string) {
    return new ApiClient({ serverUrl: this.server.url, accessToken });
  }
}
