import type { StyleProp, ViewStyle } from 'react-native';

export type PdfFailure = 'password_protected' | 'damaged';

/** A scrollable, zoomable view of a local PDF. */
export interface PdfViewerProps {
  uri: string;
  onLoad?(pageCount: number): void;
  onError?(failure: PdfFailure): void;
  style?: StyleProp<ViewStyle>;
}
