import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Header } from '../../../../shared/components/layout';
import { IconButton, Sheet } from '../../../../shared/components/ui';
import { spacing } from '../../../../theme';
import type { InvoiceDetailsState } from '../../hooks/useInvoiceDetails';
import { hasFields } from '../../utils/fields';
import { ConnectionNotice } from '../ConnectionNotice';
import { PagePreview } from '../original/PagePreview';
import { ShareOptions } from './ShareOptions';

/** At the default text size. Larger text shrinks the preview, to leave room for the fields. */
const PREVIEW_HEIGHT_FRACTION = 0.22;

interface DetailsHeaderProps {
  title: string;
  details: InvoiceDetailsState;
}

/** The preview is pinned, so that it is in view whichever field is tapped. */
export function DetailsHeader({
  title,
  details,
}: DetailsHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const [isSharing, setIsSharing] = useState(false);
  const { draft } = details;
  return (
    <>
      <Header
        title={title}
        actions={
          <>
            <IconButton
              icon="export-variant"
              accessibilityLabel={t('invoices.share.title')}
              onPress={() => setIsSharing(true)}
            />
            {hasFields(draft) && (
              <IconButton
                icon="pencil-outline"
                accessibilityLabel={t('common.edit')}
                onPress={details.openEditor}
              />
            )}
          </>
        }
      />
      <ConnectionNotice />
      <View style={styles.preview}>
        <PagePreview
          invoice={draft}
          height={Math.round(
            (height * PREVIEW_HEIGHT_FRACTION) / Math.max(fontScale, 1),
          )}
          highlightedField={details.highlightedField}
        />
      </View>
      <Sheet
        title={t('invoices.share.title')}
        isOpen={isSharing}
        onClose={() => setIsSharing(false)}
      >
        <ShareOptions invoice={draft} onShared={() => setIsSharing(false)} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
