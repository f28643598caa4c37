/** Stored values of `entries.list`. */
export const ENTRY_LIST = { followers: 0, following: 1, pending: 2 };
