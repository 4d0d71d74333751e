const MAX_DIALLED_LENGTH = 20;

/** Keeps what a dial pad can produce, so that "ext. 21-40" and full-width digits dial 2140. */
export function normaliseDialledNumber(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[^\d*#]/g, '')
    .slice(0, MAX_DIALLED_LENGTH);
}

export function isExtension(dialledNumber: string): boolean {
  return /^\d{3,6}$/.test(dialledNumber);
}
