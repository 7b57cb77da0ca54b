import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, ScrollView } from 'react-native';

import { Touchable } from '../../../shared/components/ui';
import { createStyles, sizes, spacing } from '../../../theme';
import type { PageCapture } from '../hooks/usePageCapture';

const THUMBNAIL_HEIGHT = 58;

export function PageStrip({ capture }: { capture: PageCapture }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={() => scrollRef.current?.scrollToEnd()}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {capture.pages.map((page, index) => (
        <Touchable
          key={page.uri}
          aria-label={t('upload.camera.page', { pageNumber: index + 1 })}
          aria-selected={index === capture.pageIndex}
          disabled={capture.isCapturing || capture.isFinishing}
          onPress={() => capture.reviewPage(index)}
          style={[
            styles.thumbnail,
            index === capture.pageIndex && styles.selected,
          ]}
        >
          <Image
            source={{ uri: page.uri }}
            resizeMethod="resize"
            style={styles.image}
          />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: { flexGrow: 0, height: THUMBNAIL_HEIGHT },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  thumbnail: {
    width: sizes.touchTarget,
    borderRadius: spacing.sm,
    borderWidth: 2,
    borderColor: colors.headerTile,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.onHeader },
  image: { flex: 1 },
}));
