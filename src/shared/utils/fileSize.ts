import { i18n } from '../../i18n';
import { deviceLocale } from './locale';

const KILOBYTE = 1024;
const MEGABYTE = 1024 * KILOBYTE;

export function formatFileSize(byteCount: number): string {
  if (byteCount < MEGABYTE) {
    return i18n.t('common.kilobytes', {
      size: Math.ceil(byteCount / KILOBYTE),
    });
  }
  const size = (byteCount / MEGABYTE).toLocaleString(deviceLocale, {
    maximumFractionDigits: 1,
  });
  return i18n.t('common.megabytes', { size });
}
