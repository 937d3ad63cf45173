import { fireEvent, render, screen } from '@testing-library/react-native';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => 'Pdf');

function renderPdfView() {
  const handlers = { onPositionChange: jest.fn(), onFailure: jest.fn() };
  render(<PdfView uri="file:///a.pdf" password="" {...handlers} />);
  return handlers;
}

test('reports the visible page', () => {
  const { onPositionChange } = renderPdfView();
  fireEvent(screen.root, 'pageChanged', 2, 5);
  expect(onPositionChange).toHaveBeenCalledWith({ pageNumber: 2, pageCount: 5 });
});

test.each([
  ['Password required or incorrect password.', 'passwordRequired'],
  ['Load pdf failed.', 'damaged'],
])('maps "%s" to %s', (message, failure) => {
  const { onFailure } = renderPdfView();
  fireEvent(screen.root, 'error', new Error(message));
  expect(onFailure).toHaveBeenCalledWith(failure);
});
