/** The prefix of the queries that an integrity check invalidates. */
export const ARCHIVE_QUERY_KEY = ['archive'];
