import { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { viewCapture } from './viewCapture';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const view = new View({});

test('renders the layers of the view to a temporary PNG file', async () => {
  jest.mocked(captureRef).mockResolvedValue('file:///cache/a.png');
  await viewCapture.capturePng(view);
  expect(captureRef).toHaveBeenCalledWith(view, {
    format: 'png',
    result: 'tmpfile',
    useRenderInContext: true,
  });
});

test.each(['/cache/a.png', 'file:///cache/a.png'])(
  'maps the result %s to a file URI',
  async (location) => {
    jest.mocked(captureRef).mockResolvedValue(location);
    expect(await viewCapture.capturePng(view)).toBe('file:///cache/a.png');
  },
);
