import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';

export interface PdfPagesProps {
  /** A file on this phone. */
  uri: string;
  /** Names a page for a screen reader. */
  nameOf: (page: number, pages: number) => string;
  /** Called once it shows, and as it is scrolled. Pages count from 1. */
  onPage: (page: number, pages: number) => void;
  onError: (error: unknown) => void;
}

const FIT_WIDTH = 0;

export function PdfPages({ uri, onPage, onError }: PdfPagesProps): ReactNode {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH}
      maxScale={5}
      onLoadComplete={(pages) => onPage(1, pages)}
      onPageChanged={onPage}
      onError={onError}
      style={styles.pages}
    />
  );
}

const styles = StyleSheet.create({ pages: { flex: 1, backgroundColor: 'transparent' } });
