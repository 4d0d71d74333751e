import { beforeEach } from 'vitest';
import { RestoreRecorder } from '../../src/archive/restores/restore-recorder.js';
import { useArchiveFixture } from '../archive/archive-fixture.js';
import type { TestServer } from '../support/test-server.js';

/** Records restores on a running server. A test first removes what the backup would lack. */
export function useRestoreFixture(server: TestServer) {
  const archive = useArchiveFixture(server);

  beforeEach(() => server.clock.advanceMinutes(60));

  /** Returns a folder of six entries, with checkpoints at entries 3 and 6. */
  async function createSignedFolder() {
    const group = await archive.createArchivedGroup();
    await group.alice.sendNumbers(2, 3);
    await archive.checkIntegrity(group.folderId);
    await group.alice.sendNumbers(4, 6);
    await archive.checkIntegrity(group.folderId);
    return group;
  }

  /** Records that a backup of the present state was restored an hour later. */
  function recordRestore() {
    const lastActivityAt = server.clock.now();
    server.clock.advanceMinutes(60);
    return server.app.get(RestoreRecorder).recordRestore(lastActivityAt);
  }

  async function getDiscontinuities(folderId: string) {
    return (await archive.getFolder(folderId)).discontinuities;
  }

  return { archive, createSignedFolder, recordRestore, getDiscontinuities };
}
