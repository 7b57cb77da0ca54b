import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import type { FieldName, Invoice } from '../../../../services/api';
import { useIsOnline } from '../../../../services/data';
import { Icon, Text, Touchable } from '../../../../shared/components/ui';
import {
  ANIMATION_DURATION_MS,
  createStyles,
  radii,
  spacing,
  useTheme,
} from '../../../../theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useMeasuredPage } from '../../hooks/useMeasuredPage';
import type { MeasuredPage } from '../../hooks/useMeasuredPage';
import { findEvidence } from '../../utils/fields';
import { positionPage } from '../../utils/pageGeometry';
import type { Size } from '../../utils/pageGeometry';
import { PageImage } from './PageImage';
import type { Highlight } from './PageImage';

interface PagePreviewProps {
  invoice: Invoice;
  height: number;
  highlightedField?: FieldName;
}

/** A window on the original that moves to `highlightedField`. Tapping it opens the viewer. */
export function PagePreview({
  invoice,
  height,
  highlightedField,
}: PagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const [frame, handleLayout] = useLayoutSize();
  const location = findEvidence(invoice, highlightedField)?.location;
  const pageIndex = location?.pageIndex ?? 0;
  const pageCount = invoice.pageCount ?? 1;
  const { page, isError } = useMeasuredPage(invoice, pageIndex);
  const highlight =
    highlightedField && location
      ? { field: highlightedField, bounds: location.bounds }
      : undefined;
  return (
    <Touchable
      aria-label={t('invoices.original.open')}
      onLayout={handleLayout}
      onPress={() =>
        navigation.navigate('InvoiceOriginal', {
          invoiceId: invoice.id,
          highlightedField,
        })
      }
      style={[styles.frame, { height }]}
    >
      {page && frame ? (
        <PositionedPage
          key={page.uri}
          page={page}
          frame={frame}
          highlight={highlight}
        />
      ) : (
        <MissingPage isError={isError} />
      )}
      <View style={styles.badge}>
        {pageCount > 1 && (
          <Text variant="chip" color="onDocumentBadge" isTabular>{`${
            pageIndex + 1
          } / ${pageCount}`}</Text>
        )}
        <Icon name="arrow-expand" size={14} color="onDocumentBadge" />
      </View>
    </Touchable>
  );
}

interface PositionedPageProps {
  page: MeasuredPage;
  frame: Size;
  highlight?: Highlight;
}

function PositionedPage({
  page,
  frame,
  highlight,
}: PositionedPageProps): ReactElement {
  const styles = useStyles();
  const { left, top, width, height } = positionPage(
    frame,
    page.aspectRatio,
    highlight?.bounds,
  );
  const position = useAnimatedStyle(() => {
    const timing = { duration: ANIMATION_DURATION_MS };
    return {
      left: withTiming(left, timing),
      top: withTiming(top, timing),
      width: withTiming(width, timing),
      height: withTiming(height, timing),
    };
  });
  return (
    <Animated.View style={[styles.page, position]}>
      <PageImage uri={page.uri} highlight={highlight} />
    </Animated.View>
  );
}

function MissingPage({ isError }: { isError: boolean }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  if (!isError) {
    return <ActivityIndicator color={colors.textSecondary} />;
  }
  return (
    <View style={styles.missing}>
      <Icon
        name={isOnline ? 'file-hidden' : 'cloud-off-outline'}
        size={32}
        color="textSecondary"
      />
      <Text variant="caption" color="textSecondary" align="center">
        {t(
          isOnline
            ? 'invoices.original.unavailable'
            : 'invoices.original.offline',
        )}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
  page: { position: 'absolute' },
  missing: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  badge: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.documentBadge,
  },
}));
