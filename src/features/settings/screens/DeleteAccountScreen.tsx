import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useSelectWorkspace, useUser } from '../../../services/data';
import { useDeviceServices } from '../../../services/device';
import { Header, Screen } from '../../../shared/components/layout';
import { Avatar, Button, Notice, Text } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { spacing } from '../../../theme';
import { WorkspaceSection } from '../components/WorkspaceSection';
import { useAccountDeletion } from '../hooks/useAccountDeletion';

const ICON_SIZE = 64;

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { billing } = useDeviceServices();
  const { email } = useUser();
  const selectWorkspace = useSelectWorkspace();
  const deletion = useAccountDeletion();
  const isBlocked = deletion.sharedWorkspaces.length > 0;

  function openWorkspace(workspaceId: string): void {
    selectWorkspace(workspaceId);
    navigation.navigate('Workspace');
  }

  const footer = (
    <>
      {deletion.errorMessage && (
        <Notice tone="error" message={deletion.errorMessage} />
      )}
      {isBlocked && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('errors.api.transfer_required')}
        </Text>
      )}
      <Button
        label={t('settings.deletion.submit')}
        variant="destructive"
        isLoading={deletion.isDeleting}
        isDisabled={isBlocked}
        onPress={deletion.deleteAccount}
      />
    </>
  );
  return (
    <Screen
      header={<Header title={t('settings.deleteAccount')} />}
      footer={footer}
    >
      <View style={styles.summary}>
        <Avatar
          icon="account-remove-outline"
          tone="error"
          size={ICON_SIZE}
          isRound
        />
        <Text role="heading" variant="heading" align="center">
          {t('settings.deletion.heading')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('settings.deletion.summary', { email })}
        </Text>
      </View>
      <WorkspaceSection
        kind="shared"
        workspaces={deletion.sharedWorkspaces}
        onPress={openWorkspace}
      />
      <WorkspaceSection
        kind="personal"
        workspaces={deletion.personalWorkspaces}
      />
      <WorkspaceSection kind="joined" workspaces={deletion.joinedWorkspaces} />
      {deletion.hasSubscription && (
        <Notice
          tone="warning"
          title={t('settings.deletion.subscriptionTitle')}
          message={t('workspaces.subscriptionContinues')}
        >
          <Button
            label={t('billing.manageSubscription')}
            variant="secondary"
            isCompact
            onPress={() => Linking.openURL(billing.manageSubscriptionsUrl)}
            style={styles.manageButton}
          />
        </Notice>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.sm, padding: spacing.md },
  manageButton: { marginTop: spacing.sm },
});
