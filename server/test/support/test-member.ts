import supertest from 'supertest';
import type { User } from '../../src/users/users.schemas.js';
import { TestSocket } from './test-socket.js';

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';

export class RestClient {
  constructor(
    readonly serverUrl: string,
    private readonly headers: Record<string, string> = {},
  ) {}

  request(method: HttpMethod, path: string, body?: object) {
    return supertest(this.serverUrl)[method](path).set(this.headers).send(body);
  }

  get(path: string) {
    return this.request('get', path);
  }

  post(path: string, body?: object) {
    return this.request('post', path, body);
  }

  put(path: string, body?: object) {
    return this.request('put', path, body);
  }

  patch(path: string, body?: object) {
    return this.request('patch', path, body);
  }

  delete(path: string) {
    return this.request('delete', path);
  }
}

/** One signed-in device of a user. */
export class TestMember extends RestClient {
  constructor(
    serverUrl: string,
    readonly user: User,
    readonly deviceId: string,
    readonly accessToken: string,
  ) {
    super(serverUrl, { Authorization: `Bearer ${accessToken}` });
  }

  get id() {
    return this.user.id;
  }

  connect() {
    return TestSocket.connect(this.serverUrl, this.accessToken);
  }
}
