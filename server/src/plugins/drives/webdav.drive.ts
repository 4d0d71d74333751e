import { Logger } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import type { IncomingMessage } from 'node:http';
import { ApiError } from '../../errors/api-error.js';
import { describeError } from '../../logging/describe-error.js';
import { runWithTimeout, type ProviderConnection } from '../provider-connection.js';
import { hasErrorCode, mapStreamErrors, toProviderError } from '../provider-errors.js';
import type { FileContent } from '../remote-file.js';
import { getRootUrl, type DrivePath } from './drive-path.js';
import { assertItemCount, type DriveItem, type DriveProvider } from './drive-provider.js';
import { sendHttpRequest, type HttpRequest } from './http-request.js';
import { readMultistatus, type WebDavResource } from './webdav-multistatus.js';

const PROPFIND_BODY = Buffer.from(
  '<?xml version="1.0" encoding="utf-8"?><d:propfind xmlns:d="DAV:">' +
    '<d:prop><d:resourcetype/><d:getcontentlength/><d:getlastmodified/></d:prop></d:propfind>',
);

const logger = new Logger('WebDavDrive');

/** Does not use the `webdav` package, whose client follows redirects to any host. */
export class WebDavDrive implements DriveProvider {
  constructor(private readonly connection: ProviderConnection) {}

  async checkConnection(): Promise<void> {
    try {
      await this.findResources(this.getDirectoryUrl([]), 0);
    } catch (error) {
      if (this.connection.credentials || !hasErrorCode(error, 'plugin_credentials_rejected')) {
        throw error;
      }
    }
  }

  async listDirectory(path: DrivePath): Promise<DriveItem[]> {
    const resources = await this.findResources(this.getDirectoryUrl(path), 1);
    assertItemCount(resources.length - 1);
    // The response includes the directory itself, under a path that a proxy may have rewritten.
    const ownSegmentCount = Math.min(...resources.map((resource) => resource.segmentCount));
    return resources.filter((resource) => resource.segmentCount > ownSegmentCount);
  }

  async readFile(path: DrivePath): Promise<FileContent> {
    const url = this.getUrl(path);
    // A chunked GET response does not state the size.
    const [resource] = await this.findResources(url, 0);
    if (!resource || resource.isDirectory) {
      throw new ApiError('plugin_item_missing', 'path is not a file');
    }
    const content = mapStreamErrors(() => this.sendRequest(url, { method: 'GET' }), toProviderError);
    return { sizeBytes: resource.sizeBytes, content };
  }

  /** Some servers ignore If-None-Match or keep a partial upload, so only a complete file is moved to `path`. */
  async createFile(path: DrivePath, { sizeBytes, content }: FileContent, mime: string): Promise<void> {
    const temporaryUrl = this.getUrl(path.with(-1, `sotto-${randomUUID()}.tmp`));
    const headers = { 'Content-Length': sizeBytes, 'Content-Type': mime };
    try {
      await this.sendRequest(temporaryUrl, { method: 'PUT', headers, body: content });
      await this.sendUncancellableRequest(temporaryUrl, {
        method: 'MOVE',
        headers: { Destination: this.getUrl(path).href, Overwrite: 'F' },
      });
    } catch (error) {
      await this.sendUncancellableRequest(temporaryUrl, { method: 'DELETE' }).catch(
        (deleteError: unknown) => {
          logger.debug(`temporary file was not deleted: ${describeError(deleteError)}`);
        },
      );
      throw error;
    }
  }

  private async sendUncancellableRequest(url: URL, request: HttpRequest): Promise<void> {
    await runWithTimeout((signal) => this.sendRequest(url, { ...request, signal }));
  }

  private getUrl(path: DrivePath): URL {
    return new URL([getRootUrl(this.connection), ...path.map(encodeURIComponent)].join('/'));
  }

  private getDirectoryUrl(path: DrivePath): URL {
    return this.getUrl([...path, '']);
  }

  private async findResources(url: URL, depth: 0 | 1): Promise<WebDavResource[]> {
    const headers = {
      Depth: depth,
      'Content-Length': PROPFIND_BODY.length,
      'Content-Type': 'application/xml',
    };
    return readMultistatus(
      await this.sendRequest(url, { method: 'PROPFIND', headers, body: [PROPFIND_BODY] }),
      url,
    );
  }

  private sendRequest(url: URL, request: HttpRequest): Promise<IncomingMessage> {
    const { credentials, signal } = this.connection;
    const headers = { ...request.headers };
    if (credentials) {
      headers.Authorization = `Basic ${Buffer.from(`${credentials.username}:${credentials.password}`).toString('base64')}`;
    }
    return sendHttpRequest(url, { signal, ...request, headers });
  }
}
