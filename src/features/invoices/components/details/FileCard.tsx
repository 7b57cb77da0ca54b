import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invoice } from '../../../../services/api';
import { useMembers, useUser } from '../../../../services/data';
import { Row, RowGroup } from '../../../../shared/components/ui';
import {
  formatDate,
  formatFileSize,
  joinDetails,
  toCalendarDate,
} from '../../../../shared/utils';

interface FileCardProps {
  invoice: Invoice;
  onDelete: () => void;
}

export function FileCard({ invoice, onDelete }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const user = useUser();
  const { data: members = [] } = useMembers();
  const teammate = members.find(
    ({ userId }) =>
      userId !== null && userId !== user.id && userId === invoice.uploadedBy,
  );
  const date = formatDate(toCalendarDate(new Date(invoice.createdAt)));
  const subtitle = joinDetails([
    formatFileSize(invoice.fileBytes),
    invoice.pageCount !== null &&
      t('common.pageCount', { count: invoice.pageCount }),
    teammate
      ? t('invoices.details.addedBy', { date, email: teammate.email })
      : t('invoices.details.added', { date }),
  ]);
  return (
    <RowGroup>
      <Row icon="paperclip" title={invoice.fileName} subtitle={subtitle} />
      <Row
        icon="trash-can-outline"
        title={t('invoices.deletion.action')}
        isDestructive
        hasChevron={false}
        onPress={onDelete}
      />
    </RowGroup>
  );
}
