// An import needs a connection throughout, because the server reads the file and compares it.
import { requireUploadSize } from './attachments';
import { syncNow } from './sync/queueThunks';
import { buildUrl, sendOnlineRequest } from './sync/serverData';

export const IMPORTS_PATH = '/price-list-imports';

const UPLOAD_TIMEOUT_MILLISECONDS = 180_000;
const PREVIEW_TIMEOUT_MILLISECONDS = 90_000;
const MAX_FILE_NAME_LENGTH = 200;

// Mail apps and file managers label a CSV file with any of these. The server goes by the content.
const FILE_TYPES = [
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/octet-stream',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

/** Resolves to the file, or to null if the user cancels. */
export const pickPriceList =
  () =>
  async (_dispatch, _getState, { services }) => {
    const file = await services.pickers.pickDocument(FILE_TYPES);
    if (file) requireUploadSize(file);
    return file;
  };

/** @returns {Promise<import('../api/schema').components['schemas']['PriceListUpload']>} */
export const uploadPriceList =
  (supplierId, file) =>
  async (dispatch, getState, { services }) => {
    // A supplier that was just created may still be in the queue.
    if (getState().workspace.changes.some((change) => change.docId === supplierId)) await dispatch(syncNow());
    return dispatch(
      sendOnlineRequest({
        method: 'post',
        url: buildUrl(IMPORTS_PATH, {
          supplierId,
          fileName: [...file.name].slice(-MAX_FILE_NAME_LENGTH).join(''),
        }),
        data: await services.files.createUploadForm(file.uri),
        timeout: UPLOAD_TIMEOUT_MILLISECONDS,
      }),
    );
  };

export const previewImport = (importId, settings) =>
  sendOnlineRequest({
    method: 'post',
    url: `${IMPORTS_PATH}/${importId}/preview`,
    data: settings,
    timeout: PREVIEW_TIMEOUT_MILLISECONDS,
  });

export const startImport = (importId, settings) =>
  sendOnlineRequest({ method: 'post', url: `${IMPORTS_PATH}/${importId}/start`, data: settings });

export const fetchImport = (importId) => sendOnlineRequest({ url: `${IMPORTS_PATH}/${importId}` });
