import { compile } from 'html-to-text';
import type { DownloadOptions, FetchMessageObject, ImapFlow } from 'imapflow';
import { text as readText } from 'node:stream/consumers';
import { MAX_SIZE_BYTES } from '../../attachments/attachments.schemas.js';
import { createPage, decodeCursor } from '../../common/pagination.js';
import { ApiError } from '../../errors/api-error.js';
import { mapStreamErrors } from '../provider-errors.js';
import type { FileContent } from '../remote-file.js';
import { uidSchema, type MailReference, type MailSource } from '../remote-file.schemas.js';
import { toImapError } from './mail-errors.js';
import {
  findAttachmentParts,
  findTextParts,
  getSectionNumber,
  toAddresses,
  toAttachmentFile,
  toMailSummary,
  toOriginalFile,
} from './mail-structure.js';
import type { MailDetails, MailList, MailListQuery } from './mailbox.schemas.js';

const FETCH_QUERY = {
  uid: true,
  envelope: true,
  flags: true,
  internalDate: true,
  bodyStructure: true,
  size: true,
};
const CHUNK_SIZE_BYTES = 1024 * 1024;
const MAX_TEXT_PART_SIZE_BYTES = 256 * 1024;
const MAX_TEXT_PART_COUNT = 10;
const MAX_TEXT_LENGTH = 50_000;

const convertHtmlToText = compile({
  wordwrap: false,
  limits: { maxDepth: 100 },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    ...['td', 'th'].map((selector) => ({
      selector,
      format: 'block',
      options: { leadingLineBreaks: 1, trailingLineBreaks: 1 },
    })),
  ],
});

function createMissingMailError(uid: number): ApiError {
  return new ApiError('plugin_item_missing', `mail with uid ${uid}, or its part, was not found`);
}

/** Reads the mailbox that `client` has open. */
export class MailboxReader {
  constructor(
    private readonly client: ImapFlow,
    private readonly mailbox: string,
    private readonly uidValidity: string,
  ) {}

  /** Returns the newest mails first. Paging by uid neither repeats nor skips a mail when others arrive. */
  async listMails({ query, cursor, limit }: MailListQuery): Promise<MailList> {
    const beforeUid = decodeCursor(cursor, uidSchema) ?? Infinity;
    const uids = await this.client.search(query ? { text: query } : { all: true }, { uid: true });
    // ImapFlow reports a refused search as `false`.
    if (!uids) {
      throw new ApiError('plugin_bad_response', 'provider refused the SEARCH command');
    }
    const olderUids = uids.filter((uid) => uid < beforeUid).sort((left, right) => right - left);
    const { items: pageUids, nextCursor } = createPage(olderUids, limit, (uid) => uid);
    const mails = pageUids.length > 0 ? await this.client.fetchAll(pageUids, FETCH_QUERY, { uid: true }) : [];
    const { mailbox, uidValidity } = this;
    const items = mails.map((mail) => toMailSummary({ mailbox, uidValidity, uid: mail.uid }, mail));
    return { items: items.sort((left, right) => right.uid - left.uid), nextCursor };
  }

  async getMail(reference: MailReference): Promise<MailDetails> {
    const mail = await this.fetchMail(reference);
    return {
      ...toMailSummary(reference, mail),
      ...(await this.readMailText(mail)),
      cc: toAddresses(mail.envelope?.cc),
      original: toOriginalFile(reference, mail),
    };
  }

  /** IMAP states only a part's encoded size, so a first pass counts the bytes without keeping them. */
  async readFile(source: MailSource): Promise<FileContent & { fileName: string }> {
    const mail = await this.fetchMail(source);
    const part = findAttachmentParts(mail).find((candidate) => getSectionNumber(candidate) === source.part);
    if (source.part && !part) {
      throw createMissingMailError(source.uid);
    }
    const { fileName, kind } = part ? toAttachmentFile(source, part) : toOriginalFile(source, mail);
    // One byte past the limit is enough for the attachment to be refused.
    const options = { decodeText: false, maxBytes: MAX_SIZE_BYTES[kind] + 1 };
    let sizeBytes = 0;
    for await (const chunk of this.downloadPart(source.uid, source.part, options)) {
      sizeBytes += chunk.length;
    }
    return { fileName, sizeBytes, content: this.downloadPart(source.uid, source.part, options) };
  }

  private async fetchMail({ uid, uidValidity }: MailReference): Promise<FetchMessageObject> {
    const mail =
      uidValidity === this.uidValidity && (await this.client.fetchOne(uid, FETCH_QUERY, { uid: true }));
    if (!mail) {
      throw createMissingMailError(uid);
    }
    return mail;
  }

  private async readMailText({
    uid,
    bodyStructure,
  }: FetchMessageObject): Promise<Pick<MailDetails, 'text' | 'isTextTruncated'>> {
    const parts = findTextParts(bodyStructure);
    const texts: string[] = [];
    for (const part of parts.slice(0, MAX_TEXT_PART_COUNT)) {
      const content = await readText(
        this.downloadPart(uid, getSectionNumber(part), { maxBytes: MAX_TEXT_PART_SIZE_BYTES }),
      );
      texts.push(part.type === 'text/html' ? convertHtmlToText(content) : content);
    }
    const text = texts.join('\n').replaceAll('\r\n', '\n').trim();
    return {
      text: text.slice(0, MAX_TEXT_LENGTH).toWellFormed(),
      isTextTruncated:
        text.length > MAX_TEXT_LENGTH ||
        parts.length > MAX_TEXT_PART_COUNT ||
        parts.some(({ size = 0 }) => size > MAX_TEXT_PART_SIZE_BYTES),
    };
  }

  private downloadPart(
    uid: number,
    sectionNumber: string | undefined,
    options: DownloadOptions,
  ): AsyncGenerator<Buffer> {
    return mapStreamErrors(async () => {
      const { content } = await this.client.download(uid, sectionNumber, {
        ...options,
        uid: true,
        chunkSize: CHUNK_SIZE_BYTES,
      });
      if (!content) {
        throw createMissingMailError(uid);
      }
      return content;
    }, toImapError);
  }
}
