import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentWorkspace, useIsOnline } from '../../../services/data';
import { Header, Screen } from '../../../shared/components/layout';
import {
  Avatar,
  Footnote,
  Icon,
  OfflineBanner,
  Row,
  RowGroup,
  SectionTitle,
} from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { joinDetails } from '../../../shared/utils';
import { sizes } from '../../../theme';
import { MemberList } from '../components/MemberList';
import { RenameSheet } from '../components/RenameSheet';
import { useWorkspaceAction } from '../hooks/useWorkspaceAction';
import { createDeleteAction, createLeaveAction } from '../workspaceActions';

export function WorkspaceScreen({
  navigation,
}: RootScreenProps<'Workspace'>): ReactElement {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const isOnline = useIsOnline();
  const [isRenaming, setIsRenaming] = useState(false);
  const isOwner = workspace.role === 'owner';
  const exitAction = isOwner
    ? createDeleteAction(workspace)
    : createLeaveAction(workspace);
  const { startAction, isRunning } = useWorkspaceAction(
    exitAction,
    () => navigation.isFocused() && navigation.goBack(),
  );
  return (
    <Screen header={<Header title={t('workspaces.title')} />}>
      {!isOnline && <OfflineBanner />}
      <RowGroup>
        <Row
          accessibilityLabel={joinDetails([
            t('workspaces.rename'),
            workspace.name,
          ])}
          leading={
            <Avatar name={workspace.name} size={sizes.control} isRound />
          }
          title={workspace.name}
          subtitle={joinDetails([
            t(`billing.planTitles.${workspace.plan}`),
            t('workspaces.memberCount', { count: workspace.memberCount }),
          ])}
          trailing={
            isOwner && <Icon name="pencil-outline" color="textSecondary" />
          }
          onPress={isOwner ? () => setIsRenaming(true) : undefined}
        />
      </RowGroup>
      <SectionTitle title={t('workspaces.members')} />
      <MemberList />
      <Footnote text={t('workspaces.membersHint')} />
      <RowGroup>
        <Row
          icon={isOwner ? 'trash-can-outline' : 'exit-to-app'}
          title={exitAction.label}
          isDestructive
          hasChevron={false}
          isDisabled={isRunning}
          onPress={startAction}
        />
      </RowGroup>
      {isRenaming && <RenameSheet onClose={() => setIsRenaming(false)} />}
    </Screen>
  );
}
