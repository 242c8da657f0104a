import { extractText } from 'unpdf';
import { launchChromium } from './chromium';

/** Prints on US Letter, as expo-print does, with no network. */
export async function printPdf(html: string): Promise<Uint8Array> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ offline: true });
    await page.setContent(html);
    return new Uint8Array(await page.pdf({ format: 'Letter' }));
  } finally {
    await browser.close();
  }
}

/** The text of each printed page. */
export async function pdfPages(html: string): Promise<string[]> {
  const { text } = await extractText(await printPdf(html));
  return text;
}
