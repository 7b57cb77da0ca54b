import type { LocalFile, Pickers } from '../../../src/services/device';
import { importFile } from './fileStore';

async function chooseFiles(accept: string): Promise<LocalFile[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.multiple = true;
  input.accept = accept;
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  return Promise.all([...(input.files ?? [])].map(file => importFile(file)));
}

export const pickers: Pickers = {
  pickFiles: () => chooseFiles(''),
  pickPhotos: async maxCount =>
    (await chooseFiles('image/*')).slice(0, maxCount),
};
