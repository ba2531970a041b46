import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { pickImage, recoverPickedImage } from './pick-image';
import { showErrorToast } from './toast';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
}));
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

describe('recoverPickedImage', () => {
  it('returns a compressed copy of the pending image', async () => {
    const assets = [{ uri: 'file:///photo.png', width: 1080, height: 2000 }];
    jest.mocked(getPendingResultAsync).mockResolvedValue({ canceled: false, assets });
    expect(await recoverPickedImage()).toBe('file:///compressed.jpg');
  });

  it.each([null, { code: 'ERR_PICKER', message: 'picking failed' }])(
    'returns null for the result %j',
    async (result) => {
      jest.mocked(getPendingResultAsync).mockResolvedValue(result);
      expect(await recoverPickedImage()).toBeNull();
    },
  );
});
