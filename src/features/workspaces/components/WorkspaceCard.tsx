import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentWorkspace, useUser } from '../../../services/data';
import { Avatar, Icon, Row, RowGroup } from '../../../shared/components/ui';
import { joinDetails } from '../../../shared/utils';
import { sizes } from '../../../theme';
import { SwitchWorkspaceSheet } from './SwitchWorkspaceSheet';

/** The profile card of Settings, which opens the workspace list. */
export function WorkspaceCard(): ReactElement {
  const { t } = useTranslation();
  const { name, role } = useCurrentWorkspace();
  const { email } = useUser();
  const [isOpen, setIsOpen] = useState(false);
  const subtitle = joinDetails([email, t(`workspaces.roles.${role}`)]);
  return (
    <>
      <RowGroup>
        <Row
          accessibilityLabel={joinDetails([
            t('workspaces.switchLabel', { name }),
            subtitle,
          ])}
          leading={<Avatar name={name} size={sizes.control} isRound />}
          title={name}
          subtitle={subtitle}
          isTruncated
          trailing={
            <Icon name="unfold-more-horizontal" color="textSecondary" />
          }
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      {isOpen && <SwitchWorkspaceSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
