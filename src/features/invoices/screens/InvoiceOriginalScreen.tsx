import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Header, Screen } from '../../../shared/components/layout';
import { IconButton } from '../../../shared/components/ui';
import type { RootScreenProps } from '../../../shared/navigation';
import { InvoiceLoader } from '../components/InvoiceLoader';
import { OriginalPdf } from '../components/original/OriginalPdf';
import { PageViewer } from '../components/original/PageViewer';

/** Opens on the page images, which can highlight a field and are cached with the preview. */
export function InvoiceOriginalScreen({
  route,
}: RootScreenProps<'InvoiceOriginal'>): ReactElement {
  const { t } = useTranslation();
  const { invoiceId, highlightedField } = route.params;
  const [prefersPdf, setPrefersPdf] = useState(false);
  return (
    <InvoiceLoader invoiceId={invoiceId}>
      {invoice => {
        const viewToggle = invoice.mimeType === 'application/pdf' && (
          <IconButton
            icon={prefersPdf ? 'image-outline' : 'file-pdf-box'}
            accessibilityLabel={t(
              prefersPdf
                ? 'invoices.original.showPages'
                : 'invoices.original.showPdf',
            )}
            onPress={() => setPrefersPdf(!prefersPdf)}
          />
        );
        return (
          <Screen
            isScrollable={false}
            header={
              <Header
                title={invoice.fileName}
                leading="close"
                actions={viewToggle}
              />
            }
          >
            {prefersPdf ? (
              <OriginalPdf invoice={invoice} />
            ) : (
              <PageViewer
                invoice={invoice}
                highlightedField={highlightedField}
              />
            )}
          </Screen>
        );
      }}
    </InvoiceLoader>
  );
}
