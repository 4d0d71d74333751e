import getPort from 'get-port';
import { join } from 'node:path';
import type { PluginAddress, ProviderId } from '../../src/plugins/plugins.schemas.js';
import { SAMPLE_PASSWORD, SAMPLE_PEOPLE } from '../sample-people.js';
import { startS3Server, startWebDavServer } from './local-drives.js';
import { startMailServer } from './local-mail-server.js';
import { LOOPBACK_HOST, type LocalServer } from './local-server.js';
import { DRIVE_DOCUMENTS, RECORD_DOCUMENTS, writeDocuments } from './sample-documents.js';
import { createSampleMails } from './sample-mails.js';

const CREDENTIALS = { username: SAMPLE_PEOPLE.elena.email, password: SAMPLE_PASSWORD };

export interface SampleServer extends LocalServer {
  name: string;
  /** Whether Elena starts out connected. */
  isConnected: boolean;
}

function choosePort(previousUrl: string | undefined): Promise<number> {
  const previousPort = Number(URL.parse(previousUrl ?? '')?.port);
  return getPort({ host: LOOPBACK_HOST, port: previousPort || undefined });
}

/** Each server takes the port of its previous address if that is free, so that a restart disconnects nobody. */
export async function startSampleServers(
  directory: string,
  previousAddresses: Partial<Record<ProviderId, PluginAddress>> = {},
): Promise<SampleServer[]> {
  const { drive_a: webDavAddress, drive_b: s3Address, mail: mailAddress } = previousAddresses;
  const webDavServer = await startWebDavServer(
    join(directory, 'webdav'),
    CREDENTIALS,
    await choosePort(webDavAddress?.url),
  );
  await writeDocuments(webDavServer, DRIVE_DOCUMENTS);
  const s3Server = await startS3Server(join(directory, 's3'), await choosePort(s3Address?.url));
  await writeDocuments(s3Server, RECORD_DOCUMENTS);
  const mailServer = await startMailServer(CREDENTIALS, {
    imapPort: await choosePort(mailAddress?.url),
    smtpPort: await choosePort(mailAddress?.smtpUrl),
  });
  for (const mail of await createSampleMails()) {
    await mailServer.addMail(mail);
  }
  return [
    { ...webDavServer, name: 'Halden Drive', isConnected: true },
    { ...s3Server, name: 'Halden Records', isConnected: false },
    { ...mailServer, name: 'Halden Mail', isConnected: true },
  ];
}
