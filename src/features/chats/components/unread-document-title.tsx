/** Only a browser has a document title. */
export function UnreadDocumentTitle(): null {
  return null;
}
