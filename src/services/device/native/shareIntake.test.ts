import '../../../../test/nativeLibraries';
import {
  DocumentDirectoryPath,
  createDirectories,
  deleteDirectories,
} from '../../../../test/nativeFileSystem';
import { fileSystem } from './fileSystem';
import { shareIntake } from './shareIntake';
import NativeShareIntake from './specs/NativeShareIntake';

beforeEach(() => {
  createDirectories();
  NativeShareIntake.getInboxPath.mockResolvedValue(
    `${DocumentDirectoryPath}/inbox`,
  );
});
afterEach(deleteDirectories);

async function createFile(relativePath) {
  const uri = fileSystem.getUri('documents', relativePath);
  await fileSystem.writeText(uri, '%PDF');
  return { uri, name: relativePath.split('/').pop() };
}

test('the inbox is empty before the first share', async () => {
  expect(await shareIntake.getPendingFiles()).toEqual([]);
});

test('files are listed in order of arrival', async () => {
  const files = [
    await createFile('inbox/100-000/z 1%.pdf'),
    await createFile('inbox/100-001/a.png'),
  ];
  expect(await shareIntake.getPendingFiles()).toEqual(files);
});

test('removing a file keeps another of the same name', async () => {
  const first = await createFile('inbox/100-000/scan.pdf');
  const second = await createFile('inbox/200-000/scan.pdf');
  await shareIntake.removeFiles([first]);
  expect(await shareIntake.getPendingFiles()).toEqual([second]);
});

test('a file outside the inbox is never removed', async () => {
  const file = await createFile('uploads/queued.pdf');
  await shareIntake.removeFiles([file]);
  expect(await fileSystem.exists(file.uri)).toBe(true);
});

test('a subscriber hears of a new share', () => {
  const listener = jest.fn();
  shareIntake.subscribe(listener);
  NativeShareIntake.onInboxChange.mock.lastCall[0]();
  expect(NativeShareIntake.startObserving).toHaveBeenCalled();
  expect(listener).toHaveBeenCalledTimes(1);
});
