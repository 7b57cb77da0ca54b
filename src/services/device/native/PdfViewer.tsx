import React from 'react';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfFailure, PdfViewerProps } from '../pdfViewer';

const MAX_ZOOM_SCALE = 5;
const FIT_WIDTH_POLICY = 0;

/** The library has no error codes; both platforms report a password with this message. */
function classifyFailure(error: object): PdfFailure {
  return String(error).includes('Password required')
    ? 'password_protected'
    : 'damaged';
}

/** On iOS the library decodes the URI twice, and crashes on a name such as `50% deposit.pdf`. */
function escapePercentSigns(uri: string): string {
  return Platform.OS === 'ios' ? uri.replace(/%25/g, '%2525') : uri;
}

export function PdfViewer({
  uri,
  onLoad,
  onError,
  style,
}: PdfViewerProps): React.JSX.Element {
  return (
    <Pdf
      source={{ uri: escapePercentSigns(uri) }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_ZOOM_SCALE}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onError={error => onError?.(classifyFailure(error))}
      style={style}
    />
  );
}
