import { AppText, Caption } from '@/design/AppText';
import { TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { backupText } from '@/i18n/backup';
import { commonText } from '@/i18n/common';

import type { Progress } from './useProgress';

export function ProgressCard({ title, progress }: { title: string; progress: Progress }) {
  return (
    <Card>
      <Row wrap justify="space-between">
        <AppText variant="heading" aria-live="polite">
          {title}
        </AppText>
        <AppText variant="label" tone="primary">
          {backupText.percent(progress.fraction)}
        </AppText>
      </Row>
      <ProgressBar fraction={progress.fraction} label={title} />
      <Row wrap justify="space-between">
        <Caption>{backupText.keepOpen}</Caption>
        {progress.fraction < 1 && (
          <TextButton label={commonText.cancel} onPress={progress.cancel} />
        )}
      </Row>
    </Card>
  );
}
