import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Workspace } from '../../../services/api';
import {
  Avatar,
  Row,
  RowGroup,
  SectionTitle,
} from '../../../shared/components/ui';

const TONES = {
  shared: 'warning',
  personal: 'error',
  joined: 'accent',
} as const;

interface WorkspaceSectionProps {
  kind: keyof typeof TONES;
  workspaces: Workspace[];
  onPress?: (workspaceId: string) => void;
}

/** Says what deleting the account does to `workspaces`; nothing if there are none. */
export function WorkspaceSection({
  kind,
  workspaces,
  onPress,
}: WorkspaceSectionProps): ReactElement | null {
  const { t } = useTranslation();
  if (workspaces.length === 0) {
    return null;
  }
  return (
    <>
      <SectionTitle title={t(`settings.deletion.${kind}Section`)} />
      <RowGroup>
        {workspaces.map(({ id, name }) => (
          <Row
            key={id}
            leading={<Avatar name={name} tone={TONES[kind]} isRound />}
            title={name}
            subtitle={t(`settings.deletion.${kind}Detail`)}
            onPress={onPress && (() => onPress(id))}
          />
        ))}
      </RowGroup>
    </>
  );
}
