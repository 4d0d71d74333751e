export const ONE_TIME_CODE_LENGTH = 6;

/** Returns the digits of typed or pasted `text`. NFKC turns full-width digits into ASCII ones. */
export function extractOneTimeCode(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '').slice(0, ONE_TIME_CODE_LENGTH);
}
