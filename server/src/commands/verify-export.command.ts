import { createPublicKey, type KeyObject } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { describeDiscontinuity, describeMissingFolders } from '../archive/export/export-text.js';
import type { Manifest } from '../archive/export/export.schemas.js';
import { isFiltered, verifyExport } from '../archive/export/verify-export.js';
import { getKeyFingerprint } from '../archive/integrity/archive-signer.js';
import { OperatorError } from '../errors/operator-error.js';
import { runCommand } from './run-command.js';

function parsePaths(): { keyPath: string; zipPath: string } {
  const { values, positionals } = parseArgs({ options: { 'public-key': { type: 'string' } }, strict: false });
  const [zipPath] = positionals;
  const keyPath = values['public-key'];
  if (typeof keyPath !== 'string' || zipPath === undefined || positionals.length > 1) {
    throw new OperatorError('Usage: npm run verify-export -- --public-key KEY_FILE FILE');
  }
  // npm runs a script in its package's directory, and passes the caller's as INIT_CWD.
  const directory = process.env.INIT_CWD ?? '.';
  return { keyPath: resolve(directory, keyPath), zipPath: resolve(directory, zipPath) };
}

async function readPublicKey(keyPath: string): Promise<KeyObject> {
  try {
    return createPublicKey(await readFile(keyPath));
  } catch (cause) {
    throw new OperatorError(`Cannot read a PEM public key from ${keyPath} (${String(cause)}).`, { cause });
  }
}

function formatReport(manifest: Manifest, publicKey: KeyObject): string {
  return [
    'The export is intact.',
    `Organisation: ${manifest.organisation}`,
    `Exported: ${manifest.exportedAt} by ${manifest.exportedBy.name}`,
    `Key fingerprint: ${getKeyFingerprint(publicKey)}`,
    `Filter: ${isFiltered(manifest) ? JSON.stringify(manifest.filter) : 'none'}`,
    `Periods without archiving: ${isFiltered(manifest) ? 'as the server signed them' : 'rebuilt from the entries'}`,
    ...describeMissingFolders(manifest),
    ...manifest.folders.flatMap(({ name, exportedEntryCount, integrity, gaps, discontinuities }) => [
      `${name}: ${exportedEntryCount} of ${integrity.entryCount} entries`,
      ...gaps.map(({ from, until }) => `  Archiving was off from ${from} to ${until ?? 'the export'}`),
      ...discontinuities.map((discontinuity) => `  ${describeDiscontinuity(discontinuity, 'UTC')}`),
    ]),
  ].join('\n');
}

await runCommand(async () => {
  const { keyPath, zipPath } = parsePaths();
  const publicKey = await readPublicKey(keyPath);
  const manifest = await verifyExport(zipPath, publicKey).catch((cause: unknown) => {
    throw new OperatorError(
      `Verification failed: ${cause instanceof Error ? cause.message : String(cause)}`,
      { cause },
    );
  });
  console.log(formatReport(manifest, publicKey));
});
