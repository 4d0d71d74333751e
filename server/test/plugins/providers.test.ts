import { join } from 'node:path';
import { afterAll, describe } from 'vitest';
import { startS3Server, startWebDavServer } from '../../dev/sample-plugins/local-drives.js';
import { startMailServer } from '../../dev/sample-plugins/local-mail-server.js';
import { useTestServer } from '../support/test-server.js';
import { defineDriveTests } from './drive-contract.js';
import { defineMailTests } from './mail-contract.js';
import { CREDENTIALS, useTemporaryDirectory } from './plugin-actions.js';

const server = useTestServer();
const directory = useTemporaryDirectory();
const webDavServer = await startWebDavServer(join(directory, 'webdav'), CREDENTIALS);
const s3Server = await startS3Server(join(directory, 's3'));
// hoodiecrow-imap accepts only ASCII passwords.
const mailServer = await startMailServer({ ...CREDENTIALS, password: 'mail password' });
afterAll(() => Promise.all([webDavServer.stop(), s3Server.stop(), mailServer.stop()]));

describe('a WebDAV drive', () => defineDriveTests(server, webDavServer));

describe('an S3 drive', () => defineDriveTests(server, s3Server));

describe('a mailbox', () => defineMailTests(server, mailServer));
