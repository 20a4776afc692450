import { printAsync } from 'expo-print';
import { printFile } from './printFile';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('@/services/share/shareFile', () => ({ writeToCache: ({ name }) => `file:///cache/${name}` }));

const file = { name: 'target.pdf', mimeType: 'application/pdf', contents: new Uint8Array([1]) };
const failure = (code) => Object.assign(new Error(code), { code });

test('the PDF itself goes to the print sheet, with no HTML to be laid out again', async () => {
  await printFile(file);
  expect(printAsync).toHaveBeenCalledWith({ uri: 'file:///cache/target.pdf' });
});

test('closing the print sheet is not an error, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce(failure('ERR_PRINT_INCOMPLETE'));
  await expect(printFile(file)).resolves.toBeUndefined();
  printAsync.mockRejectedValueOnce(failure('ERR_PRINTING_JOB_FAILED'));
  await expect(printFile(file)).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
