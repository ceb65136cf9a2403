import FileDown from 'lucide-react-native/icons/file-down';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ShieldCheck from 'lucide-react-native/icons/shield-check';

import { Banner } from '@/design/Banner';
import { EmptyState } from '@/design/EmptyState';
import { ListCard, ListRow } from '@/design/List';
import { doseStyles, metricStyles } from '@/design/recordStyles';
import { SectionHeader } from '@/design/SectionHeader';
import { importText } from '@/i18n/import';

import { LastImportCard } from './LastImportCard';

const text = importText.start;

export function SupportedFileList() {
  return (
    <>
      <SectionHeader title={text.sourcesTitle} />
      <ListCard>
        <ListRow {...doseStyles.injection} {...text.shotsy} />
        <ListRow {...metricStyles.weight} {...text.scales} />
        <ListRow icon={FileSpreadsheet} accent="teal" {...text.pennant} />
      </ListCard>
    </>
  );
}

export function ImportIntroduction() {
  return (
    <>
      <EmptyState icon={FileDown} title={text.title} message={text.message} />
      <LastImportCard />
      <SupportedFileList />
      <Banner tone="success" icon={ShieldCheck} message={text.privacy} />
    </>
  );
}
