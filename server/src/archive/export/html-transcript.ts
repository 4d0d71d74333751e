import escapeHtml from 'escape-html';
import { getEntryFiles, type EntryFile } from '../entry-file.js';
import type { StoredEntry } from '../entry.schemas.js';
import type { ExportHeader, FolderSource } from './export-source.js';
import {
  formatPerson,
  formatReadableTime,
  getEntryText,
  getEventLabel,
  getFolderNotices,
  LOST_FILE_LABEL,
} from './export-text.js';
import { ATTACHMENTS_DIRECTORY } from './export.schemas.js';
import { getExportedFileName } from './file-names.js';

const STYLE = `
body { max-width: 52rem; margin: 2rem auto; padding: 0 1rem; font: 16px/1.4 system-ui, sans-serif; color: #1e2538 }
h1, a { color: #00338d }
ul { padding: 1rem 1rem 1rem 2rem; border-radius: 12px; background: #f4f6fb; font-size: 14px }
article { padding: 0.75rem 0; border-top: 1px solid #e4e8f0; break-inside: avoid }
article:target { background: #e4eaf7 }
header { display: flex; flex-wrap: wrap; gap: 0 0.5rem; align-items: baseline }
small { color: #5b6478 }
small:last-child { margin-inline-start: auto }
mark { padding: 0 0.5rem; border-radius: 1rem; background: #fef3dc; color: #9a5b00; font-size: 13px }
p { margin: 0.25rem 0 0; white-space: pre-wrap; overflow-wrap: anywhere }
del { color: #c62828 }`;

function renderFile(file: EntryFile, source: FolderSource): string {
  if (source.isFileLost(file)) {
    return `<p>${escapeHtml(file.fileName)} <mark>${LOST_FILE_LABEL}</mark></p>`;
  }
  const url = `${ATTACHMENTS_DIRECTORY}/${encodeURIComponent(getExportedFileName(file))}`;
  return `<p><a href="${escapeHtml(url)}" download>${escapeHtml(file.fileName)}</a></p>`;
}

function renderEntry(entry: StoredEntry, source: FolderSource, timeZone: string): string {
  const { action, kind, details, messageId } = entry;
  const isSend = action === 'sent';
  const isPlainText = isSend && kind === 'text' && !details.forwarded;
  const targetId = isSend ? details.replyToId : messageId;
  const time = formatReadableTime(entry.recordedAt, timeZone);
  return [
    isSend ? `<article id="${escapeHtml(messageId)}">` : '<article>',
    `<header><b dir="auto">${escapeHtml(entry.senderName)}</b><small>${escapeHtml(entry.senderEmail)}</small>`,
    isPlainText ? '' : `<mark>${escapeHtml(getEventLabel(entry))}</mark>`,
    targetId &&
      `<small><a href="#${escapeHtml(targetId)}">${isSend ? 'In reply to' : 'Original'}</a></small>`,
    `<small>#${entry.entryNumber} · ${time}</small></header>`,
    details.previousBody && `<p dir="auto"><del>${escapeHtml(details.previousBody)}</del></p>`,
    ...getEntryFiles([entry]).map((file) => renderFile(file, source)),
    `<p dir="auto">${escapeHtml(getEntryText(entry))}</p></article>\n`,
  ].join('');
}

/** Yields a page that runs no script and loads nothing. */
export async function* renderTranscript(header: ExportHeader, source: FolderSource): AsyncGenerator<string> {
  const title = escapeHtml(source.folder.name);
  const notices = [
    ...getFolderNotices(header, source),
    `Members: ${source.members.map(formatPerson).join(', ')}`,
  ];
  yield `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${title}</title>
<style>${STYLE}</style>
<h1 dir="auto">${title}</h1>
<ul>${notices.map((notice) => `<li>${escapeHtml(notice)}</li>`).join('')}</ul>
`;
  for await (const batch of source.readEntries()) {
    yield batch.map((entry) => renderEntry(entry, source, header.timeZone)).join('');
  }
  yield '</html>\n';
}
