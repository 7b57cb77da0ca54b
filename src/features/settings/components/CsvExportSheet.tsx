import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { translateError } from '../../../i18n';
import { useCurrentWorkspace } from '../../../services/data';
import {
  Button,
  Notice,
  OptionRow,
  Sheet,
} from '../../../shared/components/ui';
import { CSV_ROW_KINDS, useCsvExport } from '../hooks/useCsvExport';
import type { CsvRowKind } from '../hooks/useCsvExport';

export function CsvExportSheet({
  onClose,
}: {
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const workspaceName = useCurrentWorkspace().name;
  const csvExport = useCsvExport();
  const [selectedKind, setSelectedKind] = useState<CsvRowKind>('invoices');
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t('settings.exportCsv')}
      subtitle={t('settings.exportSubtitle', { workspaceName })}
    >
      <View role="radiogroup">
        {CSV_ROW_KINDS.map(kind => (
          <OptionRow
            key={kind}
            role="radio"
            label={t(`settings.exportRows.${kind}`)}
            isChecked={kind === selectedKind}
            onPress={() => setSelectedKind(kind)}
          />
        ))}
      </View>
      {csvExport.isError && (
        <Notice tone="error" message={translateError(csvExport.error)} />
      )}
      <Button
        label={t('settings.export')}
        icon="export-variant"
        isLoading={csvExport.isPending}
        onPress={() =>
          csvExport.mutate(selectedKind, { onSuccess: () => onClose() })
        }
      />
    </Sheet>
  );
}
