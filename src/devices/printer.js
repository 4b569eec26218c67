import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

import { files } from './files';

// iOS rejects with this code when the user closes the print dialog. Android resolves as it opens.
const CANCELLATION_CODE = 'ERR_PRINT_INCOMPLETE';

async function renderPdf({ html, width, height }) {
  // Without `textZoom`, Android applies the system's font scale to the document.
  return (await printToFileAsync({ html, width, height, textZoom: 100 })).uri;
}

/**
 * A `job` is `{ name, html, width, height }`, with the paper size in points. The HTML must embed its images
 * and fonts, because iOS loads no local file into it.
 */
export const printer = {
  /** Opens the system's print dialog. Cancelling it is not an error. */
  async print(job) {
    // Given HTML, Android would lay it out for the dialog's default paper instead of the job's.
    const uri = await renderPdf(job);
    try {
      await printAsync({ uri });
    } catch (error) {
      if (error.code !== CANCELLATION_CODE) throw error;
    }
  },

  /** Opens the system's share sheet with the job as a PDF file. */
  async sharePdf(job) {
    const file = new File(await renderPdf(job));
    const content = await file.bytes();
    file.delete();
    await files.shareContent({ name: job.name, mimeType: 'application/pdf', content });
  },

  /** Resolves to the base64 content of a local file. */
  encodeFile: (uri) => new File(uri).base64(),

  /** Resolves to the base64 content of a bundled asset. */
  async encodeAsset(assetModule) {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    return printer.encodeFile(localUri);
  },
};
