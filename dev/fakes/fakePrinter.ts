import type { Printer } from '@/services/printer';

export interface FakePrinter extends Printer {
  /** The HTML that each call received. */
  jobs: { output: 'pdf' | 'dialog'; html: string }[];
  /** While set, every call rejects with it. */
  error: Error | null;
}

export function createFakePrinter(): FakePrinter {
  function recordJob(job: FakePrinter['jobs'][number]): void {
    if (printer.error) throw printer.error;
    printer.jobs.push(job);
  }

  const printer: FakePrinter = {
    jobs: [],
    error: null,
    async createPdf(html) {
      recordJob({ output: 'pdf', html });
      return new TextEncoder().encode('%PDF-1.7');
    },
    printHtml: async (html) => recordJob({ output: 'dialog', html }),
  };
  return printer;
}
