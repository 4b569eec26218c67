import { buildCsv } from '../utils/csv';
import { downloadBytes } from './sync/serverData';

/** Replaces what a file system does not allow in a name. */
export function buildFileName(title, extension) {
  return `${title.replace(/[\\/:*?"<>|#%\s]+/g, ' ').trim()}.${extension}`;
}

export const shareServerPdf =
  (url, title) =>
  async (dispatch, _getState, { services }) => {
    const content = await dispatch(downloadBytes(url));
    await services.files.shareContent({
      name: buildFileName(title, 'pdf'),
      mimeType: 'application/pdf',
      content,
    });
  };

/** `rows` and `decimalSeparator` are those of `buildCsv`. */
export const shareCsv =
  (title, rows, decimalSeparator) =>
  (_dispatch, _getState, { services }) =>
    services.files.shareContent({
      name: buildFileName(title, 'csv'),
      mimeType: 'text/csv',
      content: buildCsv(rows, decimalSeparator),
    });
