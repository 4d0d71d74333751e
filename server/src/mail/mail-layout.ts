import escapeHtml from 'escape-html';

/** A mail's translated parts, all plain text. */
export interface MailContent {
  language: string;
  direction: 'ltr' | 'rtl';
  subject: string;
  greeting: string;
  introduction: string;
  time?: string;
  code?: string;
  link?: { url: string; label: string; fallback: string };
  note: string;
  footer: string;
}

const COLORS = {
  primary: '#00338D',
  background: '#FFFFFF',
  surface: '#F4F6FB',
  foreground: '#1E2538',
  muted: '#5B6478',
};

// Mail clients support only inline styles and table layout.
const STYLES = {
  body: `margin:0;padding:24px 12px;background:${COLORS.surface};color:${COLORS.foreground}`,
  table: "max-width:520px;font:16px/24px Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif",
  header: `padding:20px 32px;border-radius:16px 16px 0 0;background:${COLORS.primary};color:${COLORS.background};font-size:22px;font-weight:700`,
  card: `padding:32px;border-radius:0 0 16px 16px;background:${COLORS.background}`,
  heading: `margin:0 0 20px;color:${COLORS.primary};font-size:22px;line-height:28px`,
  code: `margin:24px 0;padding:20px;border-radius:12px;background:${COLORS.surface};color:${COLORS.primary};font-size:28px;line-height:40px;font-weight:700;letter-spacing:4px;text-align:center`,
  button: `display:inline-block;margin:8px 0;padding:12px 24px;border-radius:12px;background:${COLORS.primary};color:${COLORS.background};font-weight:600;text-decoration:none`,
  note: `margin:16px 0 0;color:${COLORS.muted};font-size:14px;line-height:20px`,
  footer: `padding:16px 32px;color:${COLORS.muted};font-size:12px;line-height:16px;text-align:center`,
};

export function renderMailText({
  greeting,
  introduction,
  time,
  code,
  link,
  note,
  footer,
}: MailContent): string {
  const paragraphs = [
    greeting,
    introduction,
    time,
    code,
    link && `${link.label}:\n${link.url}`,
    note,
    `-- \n${footer}`,
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

function renderLink(link: NonNullable<MailContent['link']>): string {
  const url = escapeHtml(link.url);
  return `<a href="${url}" style="${STYLES.button}">${escapeHtml(link.label)}</a>
      <p style="${STYLES.note}">${escapeHtml(link.fallback)}<br>
        <span dir="ltr" style="word-break:break-all">${url}</span></p>`;
}

export function renderMailHtml(content: MailContent): string {
  return `<!doctype html>
<html lang="${escapeHtml(content.language)}" dir="${content.direction}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(content.subject)}</title>
</head>
<body style="${STYLES.body}">
  <table role="presentation" dir="${content.direction}" align="center" width="100%" cellpadding="0" cellspacing="0" style="${STYLES.table}">
    <tr><td style="${STYLES.header}">Sotto</td></tr>
    <tr><td style="${STYLES.card}">
      <h1 style="${STYLES.heading}">${escapeHtml(content.subject)}</h1>
      <p>${escapeHtml(content.greeting)}</p>
      <p>${escapeHtml(content.introduction)}</p>
      ${content.time ? `<p><strong>${escapeHtml(content.time)}</strong></p>` : ''}
      ${content.code ? `<p dir="ltr" style="${STYLES.code}">${escapeHtml(content.code)}</p>` : ''}
      ${content.link ? renderLink(content.link) : ''}
      <p style="${STYLES.note}">${escapeHtml(content.note)}</p>
    </td></tr>
    <tr><td style="${STYLES.footer}">${escapeHtml(content.footer)}</td></tr>
  </table>
</body>
</html>
`;
}
