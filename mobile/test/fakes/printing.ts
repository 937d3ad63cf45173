import type { Printing } from '../../src/device/printing';

export function createFakePrinting(): jest.Mocked<Printing> {
  return {
    renderPdf: jest.fn().mockResolvedValue('file:///cache/print.pdf'),
    printPdf: jest.fn().mockResolvedValue(undefined),
  };
}
