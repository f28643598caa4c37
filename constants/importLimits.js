export const BYTES_PER_MEGABYTE = 1_000_000;

export const MAX_ARCHIVE_BYTES = 200 * BYTES_PER_MEGABYTE;

// Uncompressed sizes. They apply only to the entries that are read, so media does not count.
export const MAX_ENTRY_BYTES = 64 * BYTES_PER_MEGABYTE;
export const MAX_TOTAL_ENTRY_BYTES = 400 * BYTES_PER_MEGABYTE;
