import { Readable } from 'node:stream';
import { TransformStream, type WritableStream } from 'node:stream/web';
import { configure, ZipWriter } from '@zip.js/zip.js';
import { describeError } from '../../logging/describe-error.js';
import type { Content } from './export-source.js';

export const ZIP_MIME = 'application/zip';

// By default zip.js compresses two files at a time in the process, so slow downloads would block other exports.
configure({ maxWorkers: Number.MAX_SAFE_INTEGER });

export interface ZipFile {
  path: string;
  content: Content;
  /** For content that is mostly compressed already. */
  skipsCompression?: boolean;
}

type ZipFiles = AsyncIterable<ZipFile> | Iterable<ZipFile>;

/** Each notice is a separate file, because zip.js buffers the content of an unfinished one. */
export function createKeepAliveFile(notice: string, noticeNumber: number): ZipFile {
  return { path: `progress/${noticeNumber}.txt`, content: [notice] };
}

async function* encodeContent(content: Content): AsyncGenerator<Uint8Array, void> {
  for await (const chunk of content) {
    yield typeof chunk === 'string' ? Buffer.from(chunk) : chunk;
  }
}

function toWebStream(chunks: AsyncGenerator<Uint8Array, void>): ReadableStream<Uint8Array> {
  return new ReadableStream({
    async pull(controller) {
      const result = await chunks.next();
      if (result.done) {
        controller.close();
      } else {
        controller.enqueue(result.value);
      }
    },
    async cancel() {
      await chunks.return();
    },
  });
}

async function writeFiles(files: ZipFiles, output: WritableStream): Promise<void> {
  const writer = new ZipWriter(output);
  for await (const { path, content, skipsCompression } of files) {
    await writer.add(path, toWebStream(encodeContent(content)), skipsCompression ? { level: 0 } : {});
  }
  await writer.close();
}

/** Reads `files` one by one, only as fast as the returned stream is read. Destroying it stops the reading. */
export function createZipStream(files: ZipFiles): Readable {
  const { readable, writable } = new TransformStream();
  const stream = Readable.fromWeb(readable);
  writeFiles(files, writable).catch((cause: unknown) =>
    stream.destroy(new Error(`writing the ZIP failed: ${describeError(cause)}`, { cause })),
  );
  return stream;
}
