async function encodeFile(uri) {
  const blob = await (await fetch(uri)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1]);
    reader.readAsDataURL(blob);
  });
}

function openPrintDialog(html) {
  const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, hidden: true });
  frame.onload = () => {
    frame.contentWindow.onafterprint = () => setTimeout(() => frame.remove());
    frame.contentWindow.print();
  };
  document.body.append(frame);
}

/**
 * Opens the browser's print dialog, which also saves a PDF. If `preview.printJobs` is an array, the job is
 * appended to it instead.
 */
export function createFakePrinter(preview) {
  async function submitJob(job, destination) {
    if (preview.printJobs) preview.printJobs.push({ ...job, destination });
    else openPrintDialog(job.html);
  }

  return {
    print: (job) => submitJob(job, 'printer'),
    sharePdf: (job) => submitJob(job, 'file'),
    encodeFile,
    // In a browser, an asset module is its URL.
    encodeAsset: encodeFile,
  };
}
