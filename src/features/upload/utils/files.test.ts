import { PDFDocument } from '@cantoo/pdf-lib';
import { readFileSync } from 'fs';
import { createMemoryFileSystem } from '../../../../test/memoryFileSystem';
import { MAX_FILE_BYTES } from '../../../config';
import { combinePhotos } from './combinePhotos';
import { getUploadSize } from './imageScaling';
import { prepareFile } from './prepareFile';

const readSample = name =>
  new Uint8Array(readFileSync(`${__dirname}/../../../../dev/samples/${name}`));
const JPEG = readSample('receipt-photo.jpg');
const HEIC = Buffer.from('\0\0\0\x18ftypheic', 'latin1');

function padBytes(bytes: Uint8Array, byteCount: number) {
  const paddedBytes = new Uint8Array(byteCount);
  paddedBytes.set(bytes);
  return paddedBytes;
}

/** The resizer writes whatever `encodeJpeg` returns for the requested quality. */
function createServices(
  bytes: Uint8Array,
  size = { width: 1200, height: 1600 },
  encodeJpeg = (_quality: number) => JPEG,
) {
  const fileSystem = createMemoryFileSystem();
  fileSystem.files.set('file:///source', bytes);
  const imageResizer = {
    getImageSize: jest.fn().mockResolvedValue(size),
    resizeToJpeg: jest.fn(async (_uri, options) => {
      fileSystem.files.set('file:///resized', encodeJpeg(options.quality));
      return { ...options, uri: 'file:///resized' };
    }),
  };
  return { fileSystem, imageResizer };
}

const prepare = (services, name = 'file') =>
  prepareFile(services, { uri: 'file:///source', name });

describe('prepareFile', () => {
  test.each([
    ['invoice-two-pages.pdf', 'application/pdf'],
    ['receipt-photo.jpg', 'image/jpeg'],
    ['invoice-screenshot.png', 'image/png'],
  ])(
    '%s is detected as %s under any name, and left unchanged',
    async (sample, mimeType) => {
      expect(
        await prepare(createServices(readSample(sample)), 'file.docx'),
      ).toMatchObject({ file: { mimeType, uri: 'file:///source' } });
    },
  );

  test('a PDF with leading bytes before its header is accepted', async () => {
    expect(
      await prepare(createServices(Buffer.from('\ufeff\r\n%PDF-1.4'))),
    ).toMatchObject({ file: { mimeType: 'application/pdf' } });
  });

  test.each([
    ['a Word document', readSample('contract.docx')],
    ['an empty file', new Uint8Array()],
  ])('%s named .pdf is refused', async (_description, bytes) => {
    expect(await prepare(createServices(bytes), 'invoice.pdf')).toEqual({
      rejectionReason: 'unsupported_type',
    });
  });

  test('a PDF of exactly the size limit is accepted', async () => {
    expect(
      await prepare(
        createServices(padBytes(Buffer.from('%PDF-'), MAX_FILE_BYTES)),
      ),
    ).toHaveProperty('file');
  });

  test('a PDF over the size limit is refused', async () => {
    expect(
      await prepare(
        createServices(padBytes(Buffer.from('%PDF-'), MAX_FILE_BYTES + 1)),
      ),
    ).toEqual({ rejectionReason: 'file_too_large' });
  });

  test('a large photo is compressed before its size is checked', async () => {
    const services = createServices(padBytes(JPEG, 2 * MAX_FILE_BYTES), {
      width: 6000,
      height: 8000,
    });
    expect(await prepare(services)).toMatchObject({
      file: { uri: 'file:///resized', byteCount: JPEG.length },
    });
  });

  test('a HEIC photo becomes a JPEG', async () => {
    expect(await prepare(createServices(HEIC), 'IMG_1.HEIC')).toMatchObject({
      file: {
        fileName: 'IMG_1.jpg',
        mimeType: 'image/jpeg',
        uri: 'file:///resized',
      },
    });
  });

  test('an image that cannot be decoded is refused', async () => {
    const services = createServices(JPEG);
    services.imageResizer.getImageSize.mockRejectedValue(
      new Error('decoding failed'),
    );
    expect(await prepare(services)).toEqual({ rejectionReason: 'unreadable' });
  });
});

test.each([
  [4032, 3024, 2400, 1800],
  [2400, 1000, 2400, 1000],
  [2000, 8000, 1000, 4000],
  [800, 6000, 800, 6000],
])(
  '%d x %d is uploaded as %d x %d',
  (width, height, expectedWidth, expectedHeight) => {
    expect(getUploadSize({ width, height })).toEqual({
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);

describe('combinePhotos', () => {
  const createPhotos = count =>
    Array(count).fill({ uri: 'file:///source', name: 'photo.jpg' });

  test('one photo stays a JPEG', async () => {
    expect(await combinePhotos(createServices(JPEG), createPhotos(1))).toEqual({
      uri: 'file:///source',
      name: expect.stringMatching(/^Scan .*\.jpg$/),
    });
  });

  test('several photos become one PDF with a page for each', async () => {
    const services = createServices(JPEG);
    const { uri } = await combinePhotos(services, createPhotos(3));
    const pdf = await PDFDocument.load(
      await services.fileSystem.readBytes(uri),
    );
    expect(pdf.getPageCount()).toBe(3);
  });

  test('twenty detailed pages are compressed to fit the size limit', async () => {
    const services = createServices(JPEG, undefined, quality =>
      padBytes(JPEG, quality * 17_000),
    );
    const { uri } = await combinePhotos(services, createPhotos(20));
    expect(await services.fileSystem.getByteCount(uri)).toBeLessThanOrEqual(
      MAX_FILE_BYTES,
    );
  });
});
