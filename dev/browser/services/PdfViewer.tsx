import React, { useEffect, useEffectEvent, useState } from 'react';
import { Image, ScrollView, StyleSheet } from 'react-native';
import type { PdfViewerProps } from '../../../src/services/device';
import { type PageImage, renderPdf } from './renderPdf';

export function PdfViewer({
  uri,
  onLoad,
  onError,
  style,
}: PdfViewerProps): React.JSX.Element {
  const [pages, setPages] = useState<PageImage[]>([]);

  const showPages = useEffectEvent((renderedPages: PageImage[]) => {
    setPages(renderedPages);
    onLoad?.(renderedPages.length);
  });
  const reportError = useEffectEvent((error: Error) =>
    onError?.(
      error.name === 'PasswordException' ? 'password_protected' : 'damaged',
    ),
  );
  useEffect(() => {
    renderPdf(uri).then(showPages, reportError);
  }, [uri]);

  return (
    <ScrollView style={style} contentContainerStyle={styles.pages}>
      {pages.map(({ url, aspectRatio }) => (
        <Image key={url} source={{ uri: url }} style={{ aspectRatio }} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ pages: { gap: 8 } });
