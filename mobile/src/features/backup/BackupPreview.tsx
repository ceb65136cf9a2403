import FileArchive from 'lucide-react-native/icons/file-archive';

import type { Manifest } from '@/core/backup/manifest';
import { toLocalDate, toLocalTime } from '@/core/dates';
import { countRecords } from '@/db/tableRepository';
import { AppText, Caption } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column, Divider, Row } from '@/design/layout';
import { useFormatter } from '@/features/runtime/useAppContext';
import { useHasProfile } from '@/features/runtime/useProfile';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { RecordCountList } from '@/features/transfer/RecordCountList';
import { restoreText as text } from '@/i18n/backup';

/** What the backup holds, beside what it would replace. */
export function BackupPreview({ manifest, fileName }: { manifest: Manifest; fileName: string }) {
  const { formatClockTime, formatDate } = useFormatter();
  const hasProfile = useHasProfile();
  const { data: currentCounts } = useRecordQuery({
    key: ['recordCounts'],
    recordKinds: [],
    load: countRecords,
  });
  const createdAt = new Date(manifest.createdAt);
  const missingPhotoCount = manifest.missingPhotoFileNames.length;

  return (
    <>
      <Card>
        <Row gap="gap">
          <IconBadge icon={FileArchive} size={48} />
          <Column fill>
            <AppText variant="heading" role="heading">
              {text.backupDate(
                formatDate(toLocalDate(createdAt), 'monthDayYear'),
                formatClockTime(toLocalTime(createdAt)),
              )}
            </AppText>
            <Caption numberOfLines={2}>{fileName}</Caption>
          </Column>
        </Row>
        <Column>
          <Divider />
          <RecordCountList
            counts={manifest.rowCounts}
            currentCounts={hasProfile ? currentCounts : undefined}
          />
        </Column>
        <Caption>{text.alsoIncluded}</Caption>
      </Card>
      {missingPhotoCount > 0 && <Banner message={text.missingPhotos(missingPhotoCount)} />}
      {hasProfile && <Banner tone="warning" message={text.replaceWarning} />}
    </>
  );
}
