/** The import service's file adapter for a `pickedFile` of the form `{ name, bytes }`. */
export const memoryFiles = {
  openFile({ bytes }) {
    let offset = 0;
    return {
      size: bytes.length,
      readBytes(length) {
        const chunk = bytes.subarray(offset, offset + length);
        offset += chunk.length;
        return chunk;
      },
      close() {},
    };
  },

  // There is no copy on disk to delete.
  async deletePickedFile() {},
};
