import type { SitePain } from '@/core/patterns';
import { MAX_PAIN } from '@/core/records/shot';
import { AppText, Caption } from '@/design/AppText';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { ProgressBar } from '@/design/ProgressBar';
import { CardHeader } from '@/features/progress/CardHeader';
import { useFormatter } from '@/features/runtime/useAppContext';
import { siteNames } from '@/i18n/names';
import { resultsText } from '@/i18n/results';

const text = resultsText.pain;

export function PainBySiteCard({ sites }: { sites: readonly SitePain[] }) {
  const { formatNumber } = useFormatter();
  const totalCount = sites.reduce((sum, { ratingCount }) => sum + ratingCount, 0);
  return (
    <Card>
      <CardHeader title={text.title} detail={totalCount > 0 && text.basis(totalCount)} />
      {sites.length === 0 && <Caption>{text.tooFewRatings}</Caption>}
      {sites.map(({ site, averagePain, ratingCount }) => (
        <Column key={site} accessible gap="xs">
          <Row wrap justify="space-between" style={{ rowGap: 0 }}>
            <AppText>{siteNames[site]}</AppText>
            <AppText variant="label">
              {text.average(formatNumber(averagePain))}
              <Caption> · {text.ratings(ratingCount)}</Caption>
            </AppText>
          </Row>
          <ProgressBar fraction={averagePain / MAX_PAIN} />
        </Column>
      ))}
    </Card>
  );
}
