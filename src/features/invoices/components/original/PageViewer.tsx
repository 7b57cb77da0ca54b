import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import type { FieldName, Invoice } from '../../../../services/api';
import { IconButton, Text } from '../../../../shared/components/ui';
import { createStyles, radii, spacing, useTheme } from '../../../../theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMeasuredPage } from '../../hooks/useMeasuredPage';
import type { MeasuredPage } from '../../hooks/useMeasuredPage';
import { useZoom } from '../../hooks/useZoom';
import { findEvidence } from '../../utils/fields';
import { fitPage } from '../../utils/pageGeometry';
import type { Size } from '../../utils/pageGeometry';
import { OriginalUnavailable } from './OriginalUnavailable';
import { PageImage } from './PageImage';
import type { Highlight } from './PageImage';

const ZOOM_STEP = 2;

interface PageViewerProps {
  invoice: Invoice;
  highlightedField?: FieldName;
}

/** The original's pages, one at a time, starting at the one with `highlightedField`. */
export function PageViewer({
  invoice,
  highlightedField,
}: PageViewerProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const [frame, handleLayout] = useLayoutSize();
  const location = findEvidence(invoice, highlightedField)?.location;
  const [pageIndex, setPageIndex] = useState(location?.pageIndex ?? 0);
  const { page, isError, reload } = useMeasuredPage(invoice, pageIndex);
  const pageCount = invoice.pageCount ?? 1;
  const highlight =
    highlightedField && location?.pageIndex === pageIndex
      ? { field: highlightedField, bounds: location.bounds }
      : undefined;
  return (
    <>
      <View onLayout={handleLayout} style={styles.frame}>
        {page && frame && (
          <ZoomablePage
            key={page.uri}
            page={page}
            frame={frame}
            highlight={highlight}
          />
        )}
        {!page &&
          (isError ? (
            <OriginalUnavailable onRetry={reload} />
          ) : (
            <ActivityIndicator
              aria-label={t('common.loading')}
              color={colors.textSecondary}
            />
          ))}
      </View>
      {pageCount > 1 && (
        <View style={styles.pager}>
          <IconButton
            icon="chevron-left"
            accessibilityLabel={t('invoices.original.previous')}
            isDisabled={pageIndex === 0}
            onPress={() => setPageIndex(pageIndex - 1)}
          />
          <Text variant="bodyStrong" isTabular aria-live="polite">
            {t('invoices.original.page', { page: pageIndex + 1, pageCount })}
          </Text>
          <IconButton
            icon="chevron-right"
            accessibilityLabel={t('invoices.original.next')}
            isDisabled={pageIndex === pageCount - 1}
            onPress={() => setPageIndex(pageIndex + 1)}
          />
        </View>
      )}
    </>
  );
}

interface ZoomablePageProps {
  page: MeasuredPage;
  frame: Size;
  highlight?: Highlight;
}

function ZoomablePage({
  page,
  frame,
  highlight,
}: ZoomablePageProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const pageSize = fitPage(frame, page.aspectRatio);
  const { gesture, pageStyle, zoomBy } = useZoom(pageSize, frame);
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[styles.gestureArea, frame]}>
          <Animated.View style={[pageSize, pageStyle]}>
            <PageImage uri={page.uri} highlight={highlight} />
          </Animated.View>
        </View>
      </GestureDetector>
      <View style={styles.zoomButtons}>
        <IconButton
          icon="minus"
          color="onDocumentBadge"
          accessibilityLabel={t('invoices.original.zoomOut')}
          onPress={() => zoomBy(1 / ZOOM_STEP, highlight?.bounds)}
        />
        <IconButton
          icon="plus"
          color="onDocumentBadge"
          accessibilityLabel={t('invoices.original.zoomIn')}
          onPress={() => zoomBy(ZOOM_STEP, highlight?.bounds)}
        />
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    flex: 1,
    justifyContent: 'center',
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  gestureArea: { alignItems: 'center', justifyContent: 'center' },
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.xs,
  },
  zoomButtons: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    flexDirection: 'row',
    borderRadius: radii.pill,
    backgroundColor: colors.documentBadge,
  },
}));
