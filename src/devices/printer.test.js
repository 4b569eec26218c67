import { printAsync, printToFileAsync } from 'expo-print';

import { files } from './files';
import { printer } from './printer';

jest.mock('expo-asset', () => ({}));
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  File: jest.fn((uri) => ({ bytes: async () => `bytes of ${uri}`, delete() {} })),
}));
jest.mock('./files', () => ({ files: { shareContent: jest.fn() } }));

const JOB = { name: 'Labels.pdf', html: '<p>', width: 595, height: 842 };

beforeEach(() => printToFileAsync.mockResolvedValue({ uri: 'file:///cache/1.pdf' }));

it('prints a PDF of the paper size, independent of the font scale', async () => {
  await printer.print(JOB);
  expect(printToFileAsync).toHaveBeenLastCalledWith({ html: '<p>', width: 595, height: 842, textZoom: 100 });
  expect(printAsync).toHaveBeenLastCalledWith({ uri: 'file:///cache/1.pdf' });
});

it('resolves when the print dialog is cancelled', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.print(JOB)).resolves.toBeUndefined();
});

it('rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(printer.print(JOB)).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

it('shares the PDF under the name of the job', async () => {
  await printer.sharePdf(JOB);
  expect(files.shareContent).toHaveBeenCalledWith({
    name: 'Labels.pdf',
    mimeType: 'application/pdf',
    content: 'bytes of file:///cache/1.pdf',
  });
});
