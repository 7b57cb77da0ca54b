import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { SingleFieldForm } from './SingleFieldForm';

const MAX_NAME_LENGTH = 60;

interface WorkspaceNameFormProps {
  initialValue?: string;
  submitLabel: string;
  onSubmit: (name: string) => Promise<void>;
}

export function WorkspaceNameForm(props: WorkspaceNameFormProps): ReactElement {
  const { t } = useTranslation();
  const schema = z
    .string()
    .trim()
    .min(1, t('workspaces.nameRequired'))
    .max(
      MAX_NAME_LENGTH,
      t('workspaces.nameTooLong', { maxLength: MAX_NAME_LENGTH }),
    );
  return (
    <SingleFieldForm
      {...props}
      schema={schema}
      fieldProps={{
        label: t('workspaces.name'),
        autoCapitalize: 'words',
        textContentType: 'organizationName',
      }}
    />
  );
}
