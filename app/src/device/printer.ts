import { File } from 'expo-file-system';
import { printToFileAsync, type PageMargins } from 'expo-print';
import { shareAsync } from 'expo-sharing';

export interface PdfDocument {
  fileName: string;
  html: string;
  /** In points. */
  paper: { width: number; height: number };
  /** For iOS, which ignores the page margins of CSS. */
  margins: PageMargins;
}

export interface Printer {
  /** Prints the document to a PDF and opens the share sheet on it. */
  sharePdf(document: PdfDocument): Promise<void>;
}

export const nativePrinter: Printer = {
  async sharePdf({ fileName, html, paper, margins }) {
    // Without `textZoom`, Android enlarges the PDF's letters by the system's text size.
    const { uri } = await printToFileAsync({ html, ...paper, margins, textZoom: 100 });
    const printed = new File(uri);
    const named = new File(printed.parentDirectory, fileName);
    await printed.move(named, { overwrite: true });
    await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
};
