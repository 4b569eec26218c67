import { selectCurrency, selectOrganisation } from './selectors';
import { buildFileName } from './sharing';
import { enqueueChanges } from './sync/queueThunks';
import { resolveFileUri } from './sync/serverData';
import { buildLabelJob } from '../domain/printing/labels';
import { buildImageUri, getDefaultPaper } from '../domain/printing/pages';
import { buildTableDocumentJob } from '../domain/printing/tableDocument';

/** `fontAssets` are `{ weight, assetModule }`. If one is unreadable, the document uses the system's font. */
function loadFonts(printer, fontAssets) {
  return Promise.all(
    fontAssets.map(async ({ weight, assetModule }) => ({
      weight,
      base64: await printer.encodeAsset(assetModule),
    })),
  ).catch(() => []);
}

/** Resolves to a data URI, or to undefined if the file at `url` is neither on the phone nor reachable. */
export const loadImage =
  (url) =>
  async (dispatch, _getState, { services }) => {
    const localUri = url && (await dispatch(resolveFileUri(url)).catch(() => null));
    return localUri ? buildImageUri(await services.printer.encodeFile(localUri)) : undefined;
  };

/** Shares a `TableDocument` as a PDF in the organisation's brand. */
export const shareTableDocument =
  (document, { fileTitle, colors, fontAssets, ...options }) =>
  async (dispatch, getState, { services }) => {
    const { name, brandLogoUrl } = selectOrganisation(getState());
    const job = buildTableDocumentJob(document, {
      ...options,
      paper: getDefaultPaper(selectCurrency(getState())),
      fonts: await loadFonts(services.printer, fontAssets),
      brand: { name, colors, logoUri: await dispatch(loadImage(brandLogoUrl)) },
    });
    await services.printer.sharePdf({ ...job, name: buildFileName(fileTitle, 'pdf') });
  };

/**
 * Stores the assignment of each new code first, so that no printed code is unknown. `destination` is
 * 'printer' or 'file'.
 */
export const printLabels =
  (labels, { destination, fontAssets, ...options }) =>
  async (dispatch, _getState, { services }) => {
    const assignments = labels
      .filter((label) => label.isNew)
      .map(({ articleId, code }) => ({
        entity: 'barcodeAssignment',
        payload: { articleId, code, pieceCount: 1 },
      }));
    if (assignments.length > 0) await dispatch(enqueueChanges(...assignments));
    const fonts = await loadFonts(services.printer, fontAssets);
    const job = {
      ...(await buildLabelJob(labels, { ...options, fonts })),
      name: buildFileName(options.title, 'pdf'),
    };
    await (destination === 'printer' ? services.printer.print(job) : services.printer.sharePdf(job));
  };
