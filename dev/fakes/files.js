import { createIndexedDbStorage } from './storage';

const blobs = createIndexedDbStorage('files');

async function readBlob(uri) {
  return (await fetch(uri)).blob();
}

/** Keeps files in IndexedDB, and shares one by downloading it. */
export const fakeFiles = {
  async findFile(path) {
    const blob = await blobs.getItem(path);
    return blob && URL.createObjectURL(blob);
  },

  async writeFile(path, content) {
    await blobs.setItem(path, new Blob([content]));
    return fakeFiles.findFile(path);
  },

  deleteFile: (path) => blobs.removeItem(path),

  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),

  copyFile: async (sourceUri, path) => blobs.setItem(path, await readBlob(sourceUri)),

  async createUploadForm(uri) {
    const form = new FormData();
    form.append('file', await readBlob(uri), 'upload');
    return form;
  },

  async shareContent({ name, mimeType, content }) {
    const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },
};
