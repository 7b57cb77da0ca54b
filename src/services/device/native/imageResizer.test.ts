import '../../../../test/nativeLibraries';
import NativeImageResizer from '@bam.tech/react-native-image-resizer';
import { Image } from 'react-native';
import { imageResizer } from './imageResizer';

const uri = 'file:///photo.heic';

test('the size of an image is returned', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 30, height: 40 });
  expect(await imageResizer.getImageSize(uri)).toEqual({
    width: 30,
    height: 40,
  });
});

test('an image without pixels rejects', async () => {
  jest.spyOn(Image, 'getSize').mockResolvedValue({ width: 0, height: 0 });
  await expect(imageResizer.getImageSize(uri)).rejects.toThrow('Cannot decode');
});

test('resizing writes a JPEG without metadata and never enlarges', async () => {
  const expected = { uri: 'file:///small.jpg', width: 1800, height: 2400 };
  NativeImageResizer.createResizedImage.mockResolvedValue({
    ...expected,
    path: '/small.jpg',
    size: 9,
  });

  expect(
    await imageResizer.resizeToJpeg(uri, {
      width: 1800,
      height: 2400,
      quality: 85,
    }),
  ).toEqual(expected);
  expect(NativeImageResizer.createResizedImage).toHaveBeenCalledWith(
    uri,
    1800,
    2400,
    'JPEG',
    85,
    0,
    null,
    false,
    { mode: 'contain', onlyScaleDown: true },
  );
});
