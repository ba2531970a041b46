import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickImage } from './pick-image';
import { showErrorToast } from './toast';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {},
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('./toast', () => ({ showErrorToast: jest.fn() }));

const resize = jest.fn();
const renderAsync = jest.fn();

function pickWithWidth(width: number) {
  const assets = [{ uri: 'file:///photo.heic', width, height: 2000 }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });
  return pickImage();
}

beforeEach(() => {
  jest.mocked(ImageManipulator.manipulate).mockReturnValue({ resize, renderAsync } as never);
  renderAsync.mockResolvedValue({ saveAsync: async () => ({ uri: 'file:///compressed.jpg' }) });
});

describe('pickImage', () => {
  it('returns the compressed copy', async () => {
    expect(await pickWithWidth(1080)).toBe('file:///compressed.jpg');
  });

  it('reduces a wide image to 1600 px', async () => {
    await pickWithWidth(4000);
    expect(resize).toHaveBeenCalledWith({ width: 1600 });
  });

  it('does not enlarge a narrow image', async () => {
    await pickWithWidth(1080);
    expect(resize).not.toHaveBeenCalled();
  });

  it('reports a file that cannot be decoded', async () => {
    renderAsync.mockRejectedValue(new Error('decoding failed'));
    expect(await pickWithWidth(1080)).toBeNull();
    expect(showErrorToast).toHaveBeenCalledWith(expect.stringContaining('not a photo'));
  });
});
