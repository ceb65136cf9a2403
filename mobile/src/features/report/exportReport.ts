import type { Profile } from '@/core/records/profile';
import { getDoseAccentName } from '@/design/recordStyles';
import { themes } from '@/design/theme';
import type { AppContext } from '@/features/runtime/appContext';
import { reportText } from '@/i18n/report';

import { buildReportHtml } from './document/buildReportHtml';
import type { Dose } from './document/documentContext';
import type { Report } from './loadReport';

function getDoseColor({ medication, doseMg }: Dose): string {
  return themes.light.accents[getDoseAccentName(medication.medicationId, doseMg)].color;
}

export async function shareReport(context: AppContext, report: Report, profile: Profile) {
  const { fileSharer, fileStore, formatter, printer } = context;
  const html = buildReportHtml({ report, profile, formatter, getDoseColor });
  const pdfBytes = await printer.createPdf(html);
  const fileName = reportText.fileName(report.range.to);
  const uri = await fileStore.writeExport(fileName, async (append) => append(pdfBytes));
  await fileSharer.shareFile({ uri, mimeType: 'application/pdf', title: reportText.title });
}

export function printReport({ formatter, printer }: AppContext, report: Report, profile: Profile) {
  return printer.printHtml(buildReportHtml({ report, profile, formatter, getDoseColor }));
}
