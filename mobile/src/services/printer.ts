import { File } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';

export interface Printer {
  /** Renders `html` on US Letter pages without margins. */
  createPdf(html: string): Promise<Uint8Array>;
  /** Opens the system's print dialog, which previews the pages. Closing it is not an error. */
  printHtml(html: string): Promise<void>;
}

/** iOS rejects with this code when the user closes the print dialog. */
const PRINT_CANCELED_CODE = 'ERR_PRINT_INCOMPLETE';

export function createPrinter(): Printer {
  return {
    async createPdf(html) {
      // Android would otherwise apply the system's text size and add pages.
      const file = new File((await printToFileAsync({ html, textZoom: 100 })).uri);
      try {
        return await file.bytes();
      } finally {
        file.delete();
      }
    },
    async printHtml(html) {
      try {
        await printAsync({ html });
      } catch (error) {
        const isCanceled =
          error instanceof Error && 'code' in error && error.code === PRINT_CANCELED_CODE;
        if (!isCanceled) throw error;
      }
    },
  };
}
