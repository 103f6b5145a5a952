import { readPdfFont } from '../../../dev/forms/pdf-font';

export function createTestFormServices() {
  return {
    loadPdfFont: async () => readPdfFont(),
    openPdf: jest.fn().mockResolvedValue(undefined),
  };
}
