import { selectChanges } from './selectors';
import { buildFileName } from './sharing';
import { getFileId, keepFile } from './sync/queueThunks';
import { resolveFileUri } from './sync/serverData';
import { getLocalFilePath } from './sync/uploads';

const MAX_UPLOAD_MEGABYTES = 25;
const EXTENSIONS = {
  'application/pdf': 'pdf',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/jpeg': 'jpg',
};

/** Refuses a file that the server would refuse for its size. `file` is a result of `services.pickers`. */
export function requireUploadSize(file) {
  if (file.size > MAX_UPLOAD_MEGABYTES * 1024 * 1024) {
    throw Object.assign(new Error(`The file has ${file.size} bytes, above the upload limit`), {
      code: 'file_too_large',
      params: { maxMegabytes: MAX_UPLOAD_MEGABYTES },
    });
  }
}

/** Resolves to `{ url, mimeType }` of the file that `pickFile(pickers)` returns, or to null. */
export const pickAndKeepFile =
  (pickFile) =>
  async (dispatch, _getState, { services }) => {
    const file = await pickFile(services.pickers);
    if (!file) return null;
    requireUploadSize(file);
    return { url: await dispatch(keepFile(file.uri)), mimeType: file.mimeType };
  };

/** Deletes the phone's copies of `urls`, except those whose upload is in the queue. Never rejects. */
export const deleteKeptFiles =
  (urls) =>
  (_dispatch, getState, { services, workspace }) => {
    const queuedIds = new Set(selectChanges(getState()).map((change) => change.docId));
    const fileIds = urls.map(getFileId).filter((id) => !queuedIds.has(id));
    // A file that cannot be deleted costs only storage space.
    return Promise.all(
      fileIds.map((id) =>
        services.files.deleteFile(getLocalFilePath(workspace.membershipId, id)).catch(() => {}),
      ),
    );
  };

/** Opens the share sheet with an attached file, which is downloaded unless the phone has it. */
export const shareAttachment =
  ({ url, mimeType, title }) =>
  async (dispatch, _getState, { services }) =>
    services.files.shareContent({
      name: buildFileName(title, EXTENSIONS[mimeType]),
      mimeType,
      content: await services.files.readBytes(await dispatch(resolveFileUri(url))),
    });
