import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { type PdfFailure, useDeviceServices } from '../../../services/device';

interface PdfPageCounterProps {
  uri: string;
  onResult(result: { pageCount: number } | { pdfFailure: PdfFailure }): void;
}

/** Opens a PDF invisibly: the system's renderer counts pages without loading the file into JavaScript. */
export function PdfPageCounter({
  uri,
  onResult,
}: PdfPageCounterProps): ReactElement {
  const { PdfViewer } = useDeviceServices();
  return (
    <View aria-hidden style={styles.hidden}>
      <PdfViewer
        uri={uri}
        onLoad={pageCount => onResult({ pageCount })}
        onError={pdfFailure => onResult({ pdfFailure })}
        style={styles.viewer}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  hidden: { position: 'absolute', opacity: 0, pointerEvents: 'none' },
  // The native view loads nothing until it has a size.
  viewer: { width: 32, height: 32 },
});
