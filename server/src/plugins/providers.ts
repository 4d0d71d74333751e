import type { DriveProvider } from './drives/drive-provider.js';
import type { MailProvider } from './mail/mail-provider.js';
import type { DriveProviderId, ProviderId } from './plugins.schemas.js';
import type { ProviderConnection } from './provider-connection.js';

type DriveClass = new (connection: ProviderConnection) => DriveProvider;

// Each client library loads at its first use, which saves memory and start-up time without plug-ins.
const DRIVE_LOADERS: Record<DriveProviderId, () => Promise<DriveClass>> = {
  drive_a: async () => (await import('./drives/webdav.drive.js')).WebDavDrive,
  drive_b: async () => (await import('./drives/s3.drive.js')).S3Drive,
};

export async function createDriveProvider(
  provider: DriveProviderId,
  connection: ProviderConnection,
): Promise<DriveProvider> {
  const Drive = await DRIVE_LOADERS[provider]();
  return new Drive(connection);
}

export async function createMailProvider(connection: ProviderConnection): Promise<MailProvider> {
  const { MailProvider } = await import('./mail/mail-provider.js');
  return new MailProvider(connection);
}

/** Rejects unless the server implements the provider's protocol and accepts the credentials, if there are any. */
export async function checkConnection(provider: ProviderId, connection: ProviderConnection): Promise<void> {
  const client = await (provider === 'mail'
    ? createMailProvider(connection)
    : createDriveProvider(provider, connection));
  await client.checkConnection();
}
