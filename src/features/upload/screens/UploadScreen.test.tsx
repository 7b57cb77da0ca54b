import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  changeAppState,
  createSignedInEnvironment,
  createUsage,
  PDF_SAMPLE,
  pickInApp,
  pressButton,
  renderApp,
  storeSample,
  type TestEnvironment,
} from '../../../../test';

let environment: TestEnvironment;

beforeEach(async () => {
  environment = await createSignedInEnvironment({
    usage: createUsage({ parsesUsed: 7 }),
  });
});

const storePhotos = count =>
  Array.from({ length: count }, (_, index) =>
    storeSample(environment, 'receipt-photo.jpg', `${index + 1}.jpg`),
  );
const findPdfViewer = () =>
  screen.findByTestId('pdf-viewer', { includeHiddenElements: true });

test('the preview shows the name, the size and the page count', async () => {
  await pickInApp(environment);
  const viewer = await findPdfViewer();
  act(() => viewer.props.onLoad(2));
  expect(screen.getByText(PDF_SAMPLE)).toBeOnTheScreen();
  expect(screen.getByText(/^\d+ KB · 2 pages$/)).toBeOnTheScreen();
});

test('a protected PDF gets a warning in the preview', async () => {
  await pickInApp(environment);
  const viewer = await findPdfViewer();
  act(() => viewer.props.onError('password_protected'));
  expect(screen.getByText(/protected by a password/)).toBeOnTheScreen();
});

test('an unsupported file is named while the others are kept', async () => {
  await pickInApp(environment, [
    storeSample(environment, 'contract.docx'),
    ...storePhotos(1),
  ]);
  expect(await screen.findByText('Not added: contract.docx')).toBeOnTheScreen();
  expect(
    await screen.findByRole('button', { name: 'Upload 1 invoice' }),
  ).toBeOnTheScreen();
});

test('files beyond the thirtieth are refused by name', async () => {
  await pickInApp(environment, storePhotos(31));
  expect(await screen.findByText('Not added: 31.jpg')).toBeOnTheScreen();
});

test('a file can be removed before the upload', async () => {
  await pickInApp(environment, storePhotos(2));
  await screen.findByText('2.jpg');
  await pressButton('Remove 1.jpg');
  expect(screen.queryByText('1.jpg')).toBeNull();
});

test.each([
  [2, 'Uses 2 of your 3 remaining parses'],
  [4, 'Only 3 parses left. The other files will wait.'],
])('with %d files the hint is %p', async (fileCount, hint) => {
  await pickInApp(environment, storePhotos(fileCount));
  expect(await screen.findByText(hint)).toBeOnTheScreen();
});

test('a storage failure is shown and keeps the files', async () => {
  environment.services.fileSystem.copyFile = () =>
    Promise.reject(new Error('disk full'));
  await pickInApp(environment);
  await pressButton('Upload 1 invoice');
  await screen.findByText(/Free up some space/);
  expect(screen.getByText(PDF_SAMPLE)).toBeOnTheScreen();
});

describe('with camera access denied', () => {
  beforeEach(async () => {
    environment.services.camera.getPermission.mockResolvedValue('denied');
    await renderApp(environment);
    await pressButton('Add invoices');
  });

  test('the Camera option opens the system settings', async () => {
    await pressButton(/Open Settings/);
    expect(environment.services.camera.openSystemSettings).toHaveBeenCalled();
  });

  test('the Camera option returns once access is granted in the settings', async () => {
    await screen.findByText('Camera access is off');
    act(() => changeAppState('background'));
    environment.services.camera.getPermission.mockResolvedValue('granted');
    act(() => changeAppState('active'));
    expect(
      await screen.findByText('Photograph one or more pages'),
    ).toBeOnTheScreen();
  });
});

describe('camera', () => {
  beforeEach(async () => {
    storePhotos(3).forEach(photo =>
      environment.services.camera.capturePhoto.mockResolvedValueOnce(photo),
    );
    await renderApp(environment);
    await pressButton('Add invoices');
    await pressButton(/^Camera/);
  });

  test('the torch can be switched on', async () => {
    await pressButton('Turn on the light');
    expect(screen.getByTestId('camera-view')).toHaveProp('isTorchOn', true);
  });

  test('a retake replaces the photo', async () => {
    for (const name of ['Take photo', 'Retake', 'Take photo']) {
      await pressButton(name);
    }
    expect(await screen.findByLabelText('Photo of page 1')).toHaveProp(
      'source',
      { uri: 'file:///picked/2.jpg' },
    );
  });

  test('two pages become one PDF in the preview', async () => {
    for (const name of [
      'Take photo',
      'Add page',
      'Take photo',
      'Use 2 pages',
    ]) {
      await pressButton(name);
    }
    expect(await screen.findByText(/^Scan .*\.pdf$/)).toBeOnTheScreen();
  });

  test('closing with a photo asks first', async () => {
    await pressButton('Take photo');
    await screen.findByLabelText('Photo of page 1');
    await pressButton('Close');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('a camera failure is explained', async () => {
    fireEvent(
      await screen.findByTestId('camera-view'),
      'error',
      new Error('no camera'),
    );
    await waitFor(() =>
      expect(screen.getByText('The camera isn’t available')).toBeOnTheScreen(),
    );
  });
});
