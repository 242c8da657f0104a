import type { Printer } from '../../../app/src/device/printer';

/** Stands in for the PDF and its share sheet: opens the same HTML in a tab, with the browser's print dialog. */
export const browserPrinter: Printer = {
  async sharePdf({ html }) {
    const tab = window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    tab?.addEventListener('load', () => tab.print());
  },
};
