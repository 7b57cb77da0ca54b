import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import type { FieldName } from '../../../../services/api';
import { createStyles } from '../../../../theme';
import type { Bounds } from '../../utils/pageGeometry';

export interface Highlight {
  field: FieldName;
  bounds: Bounds;
}

interface PageImageProps {
  uri: string;
  highlight?: Highlight;
}

/** Fills its parent with a page, and marks where a field was read. */
export function PageImage({ uri, highlight }: PageImageProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      {/* `scale` keeps Android from downsampling a page that is then enlarged. */}
      <Image
        source={{ uri }}
        resizeMethod="scale"
        resizeMode="stretch"
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
      {highlight && <HighlightMark {...highlight} />}
    </View>
  );
}

function HighlightMark({ field, bounds }: Highlight): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View
      role="img"
      aria-label={t('invoices.original.highlight', {
        field: t(`common.fields.${field}`),
      })}
      style={[
        styles.bounds,
        {
          left: `${bounds.left * 100}%`,
          top: `${bounds.top * 100}%`,
          right: `${(1 - bounds.right) * 100}%`,
          bottom: `${(1 - bounds.bottom) * 100}%`,
        },
      ]}
    >
      <View style={styles.mark} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: {
    flex: 1,
    borderRadius: 3,
    backgroundColor: colors.paper,
    overflow: 'hidden',
  },
  bounds: { position: 'absolute' },
  mark: {
    position: 'absolute',
    top: -3,
    bottom: -3,
    left: -4,
    right: -4,
    borderRadius: 4,
    borderWidth: 1.5,
    borderColor: colors.highlightBorder,
    backgroundColor: colors.highlightFill,
  },
}));
