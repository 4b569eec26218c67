import path from 'node:path';

import { runServerProgram } from '../../dev/environment/processes';

/** Resolves to the job that the app hands to its printer during `submit`. */
export async function receivePrintJob(phone, submit) {
  await phone.page.evaluate(() => (window.preview.printJobs = []));
  await submit();
  return (await phone.page.waitForFunction(() => window.preview.printJobs[0])).jsonValue();
}

/** Prints the job's HTML without scripts or a network, as Android's print view does. */
export async function renderPdf(browser, job, pdfPath) {
  const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
  await page.setContent(job.html);
  await page.pdf({ path: pdfPath, preferCSSPageSize: true });
  await page.close();
}

/** Resolves to `{ size, text, imageCount, codes }` per page, as PDFium and ZXing read it. */
export async function readPdf(pdfPath) {
  return JSON.parse(await runServerProgram('python', [path.join(__dirname, 'read_pdf.py'), pdfPath]));
}

/** Chooses the file `type`, 'pdf' or 'csv', from the download button in the header. */
export async function chooseDownload(phone, type) {
  await phone.tap(phone.t('downloads.title'));
  await phone.tapRow(phone.t(`downloads.types.${type}.label`));
}
