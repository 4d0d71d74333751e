/** The server's limit for an `ids` query parameter. */
export const MAX_IDS_PER_REQUEST = 100;
