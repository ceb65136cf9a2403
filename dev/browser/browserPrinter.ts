import type { Printer } from '@/services/printer';

/** A page cannot render a PDF, so this opens the HTML in a tab, from which the browser prints. */
export function createBrowserPrinter(): Printer {
  return {
    createPdf: () => Promise.reject(new Error('createPdf is unavailable in a browser')),
    async printHtml(html) {
      window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
    },
  };
}
