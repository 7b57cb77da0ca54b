import React from 'react';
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

export function PdfViewer({
  uri,
  onLoad,
  onError,
  style,
}: PdfViewerProps): React.JSX.Element {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      maxScale={MAX_ZOOM_SCALE}
      onLoadComplete={pageCount => onLoad?.(pageCount)}
      onError={error => onError?.(classifyFailure(error))}
      style={style}
    />
  );
}
