import { translateError } from '../../i18n';
import { useToast } from '../components/ui';

/** Returns a function that reports a failed action in a toast. */
export function useErrorToast(): (error: unknown) => void {
  const showToast = useToast();
  return error => showToast({ message: translateError(error) });
}
