import type { ReactElement } from 'react';

import { translateErrorCode } from '../../../i18n';
import { ApiError } from '../../../services/api';
import { Notice } from '../../../shared/components/ui';

export function SignInError({ error }: { error: Error }): ReactElement {
  const code = error instanceof ApiError ? error.code : undefined;
  return <Notice tone="error" message={translateErrorCode(code)} />;
}
