import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FileInput from 'lucide-react-native/icons/file-input';
import Share from 'lucide-react-native/icons/share';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Table from 'lucide-react-native/icons/table';
import Trash from 'lucide-react-native/icons/trash';

import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import { ListCard, ListRow } from '@/design/List';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { ProgressScreen } from '@/features/transfer/ProgressScreen';
import { backupText as text } from '@/i18n/backup';

import { useExport } from './useExport';
import { useLastBackupLabel } from './useLastBackupLabel';

function BackupCard({ onCreate }: { onCreate: () => void }) {
  const lastBackupLabel = useLastBackupLabel();
  return (
    <Card>
      <Row gap="gap">
        <IconBadge
          icon={lastBackupLabel ? ShieldCheck : Archive}
          accent={lastBackupLabel ? 'green' : 'amber'}
          size={48}
        />
        <Column fill accessible>
          {lastBackupLabel && <Caption>{text.lastBackup}</Caption>}
          <AppText variant="title">{lastBackupLabel ?? text.neverBackedUp}</AppText>
        </Column>
      </Row>
      <AppText tone="mutedText">{text.explanation}</AppText>
      <Button label={text.create} icon={Share} onPress={onCreate} />
      <Caption>{text.fileHint}</Caption>
    </Card>
  );
}

export function DataScreen() {
  const { state, operation, startBackup, startCsv } = useExport();
  if (state.status === 'running') {
    return <ProgressScreen title={text.title} heading={state.title} operation={operation} />;
  }
  return (
    <Screen title={text.title}>
      {state.status !== 'idle' && <Banner tone={state.status} message={state.message} />}
      <BackupCard onCreate={startBackup} />
      <SectionHeader title={text.transferSection} />
      <ListCard>
        <ListRow
          icon={ArchiveRestore}
          {...text.restoreRow}
          onPress={() => router.push('/restore')}
        />
        <ListRow
          icon={FileInput}
          accent="teal"
          {...text.importRow}
          onPress={() => router.push('/import')}
        />
        <ListRow
          icon={Table}
          accent="green"
          title={text.csv.title}
          subtitle={text.csv.subtitle}
          onPress={startCsv}
        />
      </ListCard>
      <ListCard>
        <ListRow
          icon={Trash}
          accent="rose"
          {...text.deleteRow}
          onPress={() => router.push('/settings/delete')}
        />
      </ListCard>
    </Screen>
  );
}
