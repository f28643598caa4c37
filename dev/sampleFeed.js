import { memoryFiles } from './exports/memoryFiles';

/**
 * Wraps `picker` and `files` so that the next pick returns a queued `{ name, bytes }` file. The
 * file then goes through the real import flow.
 */
export function createSampleFeed({ picker, files }) {
  const queuedFiles = [];
  const getAdapter = (pickedFile) => (pickedFile.bytes ? memoryFiles : files);

  return {
    queueFile(file) {
      queuedFiles[0] = file;
    },
    picker: {
      pickFile: async () => queuedFiles.pop() ?? picker.pickFile(),
    },
    files: {
      ...files,
      openFile: (pickedFile) => getAdapter(pickedFile).openFile(pickedFile),
      deletePickedFile: (pickedFile) => getAdapter(pickedFile).deletePickedFile(pickedFile),
    },
  };
}
