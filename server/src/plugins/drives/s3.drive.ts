import {
  GetObjectCommand,
  ListObjectsV2Command,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
  type ListObjectsV2Output,
  type ListObjectsV2Request,
} from '@aws-sdk/client-s3';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { ApiError } from '../../errors/api-error.js';
import type { ErrorCode } from '../../errors/errors.schemas.js';
import type { ProviderConnection } from '../provider-connection.js';
import { createStatusError, mapStreamErrors, toProviderError } from '../provider-errors.js';
import type { FileContent } from '../remote-file.js';
import { getRootUrl, splitUrlPath, TEST_USERNAME, type DrivePath } from './drive-path.js';
import { assertItemCount, type DriveItem, type DriveProvider } from './drive-provider.js';

/** The errors whose HTTP status is ambiguous. */
const ERROR_CODE_BY_NAME: Record<string, ErrorCode> = {
  InvalidAccessKeyId: 'plugin_credentials_rejected',
  SignatureDoesNotMatch: 'plugin_credentials_rejected',
  ExpiredToken: 'plugin_credentials_rejected',
  InvalidToken: 'plugin_credentials_rejected',
  ConditionalRequestConflict: 'plugin_name_taken',
  EntityTooLarge: 'payload_too_large',
  RequestTimeout: 'plugin_timeout',
  QuotaExceeded: 'plugin_storage_full',
  XMinioAdminBucketQuotaExceeded: 'plugin_storage_full',
};

function throwS3Error(error: unknown): never {
  if (!(error instanceof S3ServiceException)) {
    throw toProviderError(error);
  }
  const code = ERROR_CODE_BY_NAME[error.name];
  throw code
    ? new ApiError(code, `provider answered with ${error.name}`)
    : createStatusError(error.$metadata.httpStatusCode ?? 0);
}

/** Some servers answer an unknown access key with AccessDenied. */
function isAuthenticationError(error: unknown): error is S3ServiceException {
  return (
    error instanceof S3ServiceException &&
    (error.name === 'AccessDenied' || ERROR_CODE_BY_NAME[error.name] === 'plugin_credentials_rejected')
  );
}

function toItems({ CommonPrefixes = [], Contents = [] }: ListObjectsV2Output, prefix: string): DriveItem[] {
  return [
    ...CommonPrefixes.map(({ Prefix = '' }) => ({
      name: Prefix.slice(prefix.length, -1),
      isDirectory: true,
      sizeBytes: 0,
      modifiedAt: null,
    })),
    ...Contents.map(({ Key = '', Size = 0, LastModified = null }) => ({
      name: Key.slice(prefix.length),
      isDirectory: false,
      sizeBytes: Size,
      modifiedAt: LastModified,
    })),
  ];
}

/** The address is `endpoint/bucket/prefix`, and a directory is a key prefix that ends in a slash. */
export class S3Drive implements DriveProvider {
  private readonly client: S3Client;
  private readonly bucket: string | undefined;
  private readonly rootPath: DrivePath;
  private readonly requestOptions: { abortSignal: AbortSignal };

  constructor(private readonly connection: ProviderConnection) {
    const { address, credentials, signal } = connection;
    const rootUrl = new URL(getRootUrl(connection));
    [this.bucket, ...this.rootPath] = splitUrlPath(rootUrl);
    this.requestOptions = { abortSignal: signal };
    // With these options set, the SDK reads no credentials or region from its environment. It follows no redirect.
    this.client = new S3Client({
      endpoint: rootUrl.origin,
      region: address.region,
      credentials: {
        accessKeyId: credentials?.username ?? TEST_USERNAME,
        secretAccessKey: credentials?.password.trim() ?? TEST_USERNAME,
      },
      defaultsMode: 'standard',
      forcePathStyle: true,
      maxAttempts: 1,
      // The default checksums need the aws-chunked encoding, which many S3-compatible servers lack.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    });
    signal.addEventListener('abort', () => this.client.destroy());
  }

  async checkConnection(): Promise<void> {
    try {
      const { Name } = await this.client.send(
        new ListObjectsV2Command(this.getListRequest([])),
        this.requestOptions,
      );
      if (Name === undefined) {
        throw new ApiError('plugin_bad_response', 'provider answered without a bucket listing');
      }
    } catch (error) {
      if (!isAuthenticationError(error)) {
        throwS3Error(error);
      }
      if (this.connection.credentials) {
        throw new ApiError('plugin_credentials_rejected', `provider answered with ${error.name}`);
      }
    }
  }

  async listDirectory(path: DrivePath): Promise<DriveItem[]> {
    const request = this.getListRequest(path);
    const items: DriveItem[] = [];
    try {
      for await (const page of paginateListObjectsV2(
        { client: this.client, stopOnSameToken: true },
        request,
        this.requestOptions,
      )) {
        items.push(...toItems(page, request.Prefix));
        assertItemCount(items.length);
      }
    } catch (error) {
      throwS3Error(error);
    }
    if (items.length === 0 && path.length > 0) {
      // An empty directory need not have a marker object, so only its parent shows whether it exists.
      const siblings = await this.listDirectory(path.slice(0, -1));
      if (!siblings.some(({ name, isDirectory }) => isDirectory && name === path.at(-1))) {
        throw new ApiError('plugin_item_missing', 'no key has the prefix of path');
      }
    }
    return items;
  }

  async readFile(path: DrivePath): Promise<FileContent> {
    const command = new GetObjectCommand({ Bucket: this.bucket, Key: this.getKey(path) });
    const { Body, ContentLength } = await this.client.send(command, this.requestOptions).catch(throwS3Error);
    if (!(Body instanceof Readable) || ContentLength === undefined) {
      throw new ApiError('plugin_bad_response', 'provider answered without a body or Content-Length');
    }
    return {
      sizeBytes: ContentLength,
      content: mapStreamErrors(() => Promise.resolve(Body), toProviderError),
    };
  }

  async createFile(path: DrivePath, { sizeBytes, content }: FileContent, mime: string): Promise<void> {
    const body = Readable.from(content, { objectMode: false, signal: this.connection.signal });
    const command = new PutObjectCommand({
      Bucket: this.bucket,
      Key: this.getKey(path),
      Body: body,
      ContentLength: sizeBytes,
      ContentType: mime,
      IfNoneMatch: '*',
    });
    // The SDK listens for the errors of `body` only once it writes the request.
    await Promise.all([finished(body), this.client.send(command, this.requestOptions)]).catch(throwS3Error);
  }

  private getKey(path: DrivePath): string {
    return [...this.rootPath, ...path].join('/');
  }

  private getListRequest(path: DrivePath): ListObjectsV2Request & { Prefix: string } {
    return { Bucket: this.bucket, Prefix: this.getKey([...path, '']), Delimiter: '/' };
  }
}
