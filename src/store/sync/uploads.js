import { buildRefusal, updateChanges } from './engine';
import { isRefusal } from '../../api/errors';
import { isUnsent, isUpload } from '../../domain/queue';

const UPLOAD_TIMEOUT_MILLISECONDS = 120_000;

/** The path of an uploaded or downloaded file among the app's documents. */
export function getLocalFilePath(membershipId, fileId) {
  return `${membershipId}/${fileId}`;
}

async function uploadFile(workspace, change) {
  const path = getLocalFilePath(workspace.membershipId, change.docId);
  const uri = await workspace.services.files.findFile(path);
  if (!uri) return buildRefusal({ code: 'file_missing', params: {} });
  try {
    const data = await workspace.services.files.createUploadForm(uri);
    await workspace.request({
      method: 'put',
      url: `/files/${change.docId}`,
      data,
      timeout: UPLOAD_TIMEOUT_MILLISECONDS,
    });
    return { state: 'accepted' };
  } catch (error) {
    if (isRefusal(error)) return buildRefusal(error);
    throw error;
  }
}

/** Uploads the queued files. Returns whether there were any, whose dependent changes can now be sent. */
export async function uploadQueuedFiles(workspace) {
  const uploads = workspace.getState().changes.filter((change) => isUpload(change) && isUnsent(change));
  for (const change of uploads) {
    await updateChanges(workspace, new Map([[change.id, await uploadFile(workspace, change)]]));
  }
  return uploads.length > 0;
}
