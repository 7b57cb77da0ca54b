import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useCurrentWorkspace,
  useIsOnline,
  useTags,
} from '../../../services/data';
import { Screen, TabHeader } from '../../../shared/components/layout';
import {
  Icon,
  OfflineBanner,
  Row,
  RowGroup,
  SectionTitle,
} from '../../../shared/components/ui';
import type { TabScreenProps } from '../../../shared/navigation';
import { sizes } from '../../../theme';
import { PlanCard, RestorePurchasesRow, useLegalLinks } from '../../billing';
import { InvitationList, WorkspaceCard } from '../../workspaces';
import { AppearanceCard } from '../components/AppearanceCard';
import { CsvExportSheet } from '../components/CsvExportSheet';
import { CurrencyRow } from '../components/CurrencyRow';
import { SignOutRow } from '../components/SignOutRow';

export function SettingsScreen({
  navigation,
}: TabScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const workspace = useCurrentWorkspace();
  const { data: tags } = useTags();
  const isOnline = useIsOnline();
  const legalLinks = useLegalLinks();
  const [isExporting, setIsExporting] = useState(false);
  return (
    <Screen header={<TabHeader title={t('common.tabs.Settings')} />}>
      {!isOnline && <OfflineBanner />}
      <WorkspaceCard />
      <InvitationList />
      <PlanCard />
      <SectionTitle title={t('settings.appearance')} />
      <AppearanceCard />
      <RowGroup>
        <CurrencyRow />
        <Row
          icon="account-multiple-outline"
          title={t('settings.workspace')}
          value={String(workspace.memberCount)}
          onPress={() => navigation.navigate('Workspace')}
        />
        <Row
          icon="tag-outline"
          title={t('tags.title')}
          value={tags && String(tags.length)}
          onPress={() => navigation.navigate('Tags')}
        />
        <Row
          icon="delete-clock-outline"
          title={t('settings.recentlyDeleted')}
          onPress={() => navigation.navigate('RecentlyDeleted')}
        />
        <Row
          icon="tray-arrow-up"
          title={t('settings.exportCsv')}
          onPress={() => setIsExporting(true)}
        />
      </RowGroup>
      <RowGroup>
        {workspace.role === 'owner' && <RestorePurchasesRow />}
        <SignOutRow />
        <Row
          icon="trash-can-outline"
          title={t('settings.deleteAccount')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      <RowGroup>
        {legalLinks.map(({ label, onPress }) => (
          <Row
            key={label}
            icon="file-document-outline"
            title={label}
            trailing={
              <Icon
                name="open-in-new"
                size={sizes.iconSmall}
                color="textSecondary"
              />
            }
            onPress={onPress}
          />
        ))}
      </RowGroup>
      {isExporting && <CsvExportSheet onClose={() => setIsExporting(false)} />}
    </Screen>
  );
}
