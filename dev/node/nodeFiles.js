import fs from 'node:fs';

/** The import service's file adapter for a `pickedFile` of the form `{ name, path }`. */
export const nodeFiles = {
  openFile({ path }) {
    const descriptor = fs.openSync(path, 'r');
    return {
      size: fs.fstatSync(descriptor).size,
      readBytes(length) {
        const chunk = new Uint8Array(length);
        return chunk.subarray(0, fs.readSync(descriptor, chunk));
      },
      close: () => fs.closeSync(descriptor),
    };
  },

  // `path` is the developer's original, not a copy.
  async deletePickedFile() {},
};
