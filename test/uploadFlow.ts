import { act, waitFor } from '@testing-library/react-native';
import { readFileSync } from 'fs';
import path from 'path';
import type { Invoice } from '../src/services/api';
import { WORKSPACE_ID } from './factories';
import { FakeWebSocket } from './FakeWebSocket';
import { renderApp } from './renderApp';
import type { TestEnvironment } from './testRuntime';
import { pressButton } from './userActions';

export const PDF_SAMPLE = 'invoice-two-pages.pdf';

/** Puts a file of dev/samples on the device under `name`. */
export function storeSample(
  { services }: TestEnvironment,
  sample: string,
  name = sample,
) {
  const uri = `file:///picked/${name}`;
  services.fileSystem.files.set(
    uri,
    new Uint8Array(
      readFileSync(path.join(__dirname, '../dev/samples', sample)),
    ),
  );
  return { uri, name };
}

/** Launches the app, opens Add invoices and picks `files`. */
export async function pickInApp(
  environment: TestEnvironment,
  files = [storeSample(environment, PDF_SAMPLE)],
) {
  environment.services.pickers.pickFiles.mockResolvedValue(files);
  await renderApp(environment);
  await pressButton('Add invoices');
  await pressButton(/^Files/);
}

export async function uploadInApp(...parameters: Parameters<typeof pickInApp>) {
  await pickInApp(...parameters);
  await pressButton(/^Upload \d+ invoice/);
}

/** Waits for the file to arrive, then ends its extraction with `result`. */
export async function finishExtraction(
  { server }: TestEnvironment,
  result: Partial<Invoice>,
  fileName = PDF_SAMPLE,
) {
  const findInvoice = () =>
    server.getInvoices().find(invoice => invoice.fileName === fileName);
  await waitFor(() => expect(findInvoice()).toBeDefined());
  server.changeInvoice(findInvoice()!.id, result);
  await act(async () =>
    FakeWebSocket.latest.receive({
      type: 'workspace_changed',
      workspaceId: WORKSPACE_ID,
    }),
  );
}
