/** Reads the Blob of a picked file. The browser makes no copy, so there is nothing to delete. */
export const browserFiles = {
  openFile({ file }) {
    let offset = 0;
    return {
      size: file.size,
      async readBytes(length) {
        const chunk = file.slice(offset, offset + length);
        offset += chunk.size;
        return new Uint8Array(await chunk.arrayBuffer());
      },
      close() {},
    };
  },
  async deletePickedFile() {},
  async deleteCachedFiles() {},
};
