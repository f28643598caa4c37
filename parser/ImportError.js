/** An import failure. `code` selects the text that the user reads; `message` holds no username. */
export class ImportError extends Error {
  /**
   * @param {string} code An error code of docs/export-format.md.
   * @param {string} message
   * @param {{ listName?: 'followers' | 'following', limitBytes?: number }} [details]
   */
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}

/** Throws FILE_TOO_LARGE when `byteCount`, the size of `subject`, exceeds `limitBytes`. */
export function checkSizeLimit(subject, byteCount, limitBytes) {
  if (byteCount > limitBytes) {
    const message = `${subject} has ${byteCount} bytes, above the limit of ${limitBytes}`;
    throw new ImportError('FILE_TOO_LARGE', message, { limitBytes });
  }
}
