import { startActivityAsync } from 'expo-intent-launcher';
import { printAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import { createDeviceFormServices } from '../../../src/services/device/forms/form-services';
import { deviceSharing } from '../../../src/services/device/sharing';

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  File: function File(uri) {
    this.contentUri = uri.replace('file://', 'content://provider');
    this.bytes = async () => `bytes of ${uri}`;
  },
}));

const PDF_URI = 'file:///cerfa.pdf';
const services = createDeviceFormServices();

afterEach(() => {
  jest.restoreAllMocks();
  [startActivityAsync, printAsync, shareAsync].forEach((mock) => mock.mockReset());
});

test('the PDF font is read from its local asset file', async () => {
  expect(await services.loadPdfFont()).toBe('bytes of file:///font.ttf');
});

test('iOS shows a PDF in the print dialog', async () => {
  await services.openPdf(PDF_URI);

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
});

test('Android shows a PDF in a viewer, with read access to its content URI', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await services.openPdf(PDF_URI);

  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://provider/cerfa.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});

test('Android falls back to the print dialog if it has no viewer', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  startActivityAsync.mockRejectedValue(new Error('No Activity found to handle Intent'));

  await services.openPdf(PDF_URI);

  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
});

test('closing the print dialog is not a failure', async () => {
  printAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_PRINT_INCOMPLETE' }));

  await expect(deviceSharing.printPdf(PDF_URI)).resolves.toBeUndefined();
});

test('a failed print job rejects', async () => {
  printAsync.mockRejectedValue(new Error('Printing job encountered an error'));

  await expect(deviceSharing.printPdf(PDF_URI)).rejects.toThrow('Printing job');
});

test('a PDF is shared with its type for both platforms', async () => {
  await deviceSharing.shareFile(PDF_URI, 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(PDF_URI, {
    mimeType: 'application/pdf',
    UTI: 'com.adobe.pdf',
  });
});
