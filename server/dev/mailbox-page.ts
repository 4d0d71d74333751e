import escapeHtml from 'escape-html';
import type { Mail } from '../src/mail/mailer.js';

export interface ReceivedMail extends Mail {
  receivedAt: Date;
}

const STYLES = `
  body { max-width: 640px; margin: 0 auto; padding: 32px 16px; background: #F4F6FB; color: #1E2538;
    font: 15px/22px Inter, system-ui, sans-serif; overflow-wrap: anywhere }
  h1 { margin: 0 0 8px; color: #00338D; font-size: 25px }
  h2 { margin: 0 0 4px; font-size: 18px }
  a { color: #00338D }
  article { margin-top: 16px; padding: 24px; border: 1px solid #E4E8F0; border-radius: 16px; background: #FFFFFF }
  article header { padding-bottom: 12px; border-bottom: 1px solid #E4E8F0 }
  p { margin: 12px 0 0; white-space: pre-line }
  small { color: #5B6478; font-size: 14px }
  strong { color: #00338D; font-size: 32px; line-height: 44px; letter-spacing: 6px; user-select: all }`;

function renderParagraph(paragraph: string): string {
  const html = escapeHtml(paragraph)
    .replace(/^https?:\/\/\S+$/gm, '<a href="$&">$&</a>')
    .replace(/^\d{6}$/, '<strong>$&</strong>');
  return `<p>${html}</p>`;
}

function renderArticle({ to, subject, text, receivedAt }: ReceivedMail): string {
  return `<article>
    <header>
      <h2>${escapeHtml(subject)}</h2>
      <small>To ${escapeHtml(to)} at ${receivedAt.toLocaleTimeString()}</small>
    </header>
    ${text.split('\n\n').map(renderParagraph).join('\n')}
  </article>`;
}

export function renderMailboxPage(mails: ReceivedMail[]): string {
  const emptyState =
    '<article>No mail yet. Sign in to the app, then reload this page for the code.</article>';
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Sotto development mailbox</title>
<style>${STYLES}</style>
<h1>Development mailbox</h1>
<small>Mail since the server started, newest first. Nothing is really sent. <a href="">Reload</a></small>
${mails.map(renderArticle).join('\n') || emptyState}
</html>`;
}
