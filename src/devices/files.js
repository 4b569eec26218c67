import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const TYPE_IDENTIFIERS = {
  'application/pdf': 'com.adobe.pdf',
  'text/csv': 'public.comma-separated-values-text',
};

// Only relative paths are ever stored: on iOS the document directory moves with each app update.
function getDocumentFile(path) {
  return new File(Paths.document, 'files', path);
}

async function writeContent(file, content) {
  file.create({ intermediates: true, overwrite: true });
  await file.write(content);
  return file.uri;
}

/** A `path` is relative to the app's documents. `content` is a string or a `Uint8Array`. */
export const files = {
  /** Resolves to the file's URI, or to null if it does not exist. */
  async findFile(path) {
    const file = getDocumentFile(path);
    return file.exists ? file.uri : null;
  },

  writeFile: (path, content) => writeContent(getDocumentFile(path), content),

  async deleteFile(path) {
    const file = getDocumentFile(path);
    if (file.exists) file.delete();
  },

  readBytes: (uri) => new File(uri).bytes(),

  async copyFile(sourceUri, path) {
    const file = getDocumentFile(path);
    new Directory(file.parentDirectory).create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file);
  },

  /** A multipart body whose field `file` is the file at `uri`. React Native streams it from disk. */
  async createUploadForm(uri) {
    const form = new FormData();
    form.append('file', { uri, name: 'upload', type: 'application/octet-stream' });
    return form;
  },

  /** Opens the system's share sheet with a file called `name`. */
  async shareContent({ name, mimeType, content }) {
    const uri = await writeContent(new File(Paths.cache, 'exports', name), content);
    await shareAsync(uri, { mimeType, UTI: TYPE_IDENTIFIERS[mimeType], dialogTitle: name });
  },
};
