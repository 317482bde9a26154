import { render } from '@testing-library/react-native';
import { createPhonePdfViewer } from '../../src/services/phone/PdfViewer';

test('passes a file URI that the library decodes to the same path', () => {
  const Pdf = jest.fn(() => null);
  const PdfViewer = createPhonePdfViewer(Pdf);
  render(<PdfViewer path="/100% full/0.pdf" onError={jest.fn()} />);
  expect(Pdf.mock.calls[0][0].source).toEqual({
    uri: 'file:///100%25%20full/0.pdf',
  });
});
