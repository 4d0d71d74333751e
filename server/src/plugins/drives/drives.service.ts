import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { SECOND_MS } from '../../common/clock.js';
import { PluginLinksService } from '../plugin-links.service.js';
import type { DriveProviderId } from '../plugins.schemas.js';
import { runWithTimeout } from '../provider-connection.js';
import { createDriveProvider } from '../providers.js';
import { describeFile } from '../remote-file.js';
import { selectPage, sortItems } from './drive-listing.js';
import { splitPath, type DrivePath } from './drive-path.js';
import type { DriveItem } from './drive-provider.js';
import type { DriveEntry, DriveEntryList, DriveEntryQuery } from './drives.schemas.js';

const LISTING_TTL_MS = 30 * SECOND_MS;
const MAX_CACHED_ITEM_COUNT = 100_000;

function toEntry(provider: DriveProviderId, directory: DrivePath, item: DriveItem): DriveEntry {
  const { name, isDirectory, sizeBytes, modifiedAt } = item;
  const path = [...directory, name].join('/');
  const file = isDirectory ? null : { ...describeFile(name, sizeBytes), remoteSource: { provider, path } };
  return { name, path, modifiedAt: modifiedAt?.toISOString() ?? null, file };
}

@Injectable()
export class DrivesService {
  /** Neither protocol filters or sorts, so later pages and filters reuse the listing of the first page. */
  private readonly listings = new LRUCache<string, DriveItem[]>({
    ttl: LISTING_TTL_MS,
    maxSize: MAX_CACHED_ITEM_COUNT,
    sizeCalculation: (items) => items.length + 1,
  });

  constructor(private readonly linksService: PluginLinksService) {}

  async listEntries(
    userId: string,
    provider: DriveProviderId,
    { path, ...pageQuery }: DriveEntryQuery,
  ): Promise<DriveEntryList> {
    const account = await this.linksService.getAccount(userId, provider);
    const directory = splitPath(path);
    const cacheKey = JSON.stringify([account.linkId, directory]);
    let items = pageQuery.cursor || pageQuery.query ? this.listings.get(cacheKey) : undefined;
    if (!items) {
      const listing = runWithTimeout(async (signal) => {
        const drive = await createDriveProvider(provider, { ...account, signal });
        return sortItems(await drive.listDirectory(directory));
      });
      items = await this.linksService.trackRejection(account, listing);
      this.listings.set(cacheKey, items);
    }
    const page = selectPage(items, pageQuery);
    return { ...page, items: page.items.map((item) => toEntry(provider, directory, item)) };
  }
}
