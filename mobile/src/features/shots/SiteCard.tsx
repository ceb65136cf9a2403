import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { countDaysBetween } from '@/core/dates';
import type { InjectionSite, ShotSite } from '@/core/records/shot';
import { AppText, Caption } from '@/design/AppText';
import { Badge } from '@/design/Badge';
import { Card } from '@/design/Card';
import { Column, Row } from '@/design/layout';
import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { useToday } from '@/features/runtime/useAppContext';
import { siteNames } from '@/i18n/names';
import { shotsText } from '@/i18n/shots';

import { BodyDiagram } from './BodyDiagram';
import type { ShotFormData } from './loadShotForm';

const text = shotsText.site;

/** Keeps the details within the height of the diagram. */
const MAX_FONT_SCALE = 1.5;

interface SiteCardProps {
  site: ShotSite;
  suggestedSite: ShotSite;
  data: ShotFormData;
  onChange: (changes: { site: InjectionSite }) => void;
}

export const SiteCard = memo(function SiteCard({
  site,
  suggestedSite,
  data,
  onChange,
}: SiteCardProps) {
  const { accents } = useTheme();
  const today = useToday();
  const lastSite = data.newestShot?.site ?? 'none';
  const lastUseDate = data.siteShots.find((shot) => shot.site === site)?.localDate;
  const hasRotationHints = data.editedShot === null && site !== 'none';

  return (
    <Card style={styles.card}>
      <BodyDiagram
        selectedSite={site}
        lastSite={lastSite}
        onSelect={(selectedSite) => onChange({ site: selectedSite })}
      />
      <Column fill gap="sm" align="flex-start" style={styles.details}>
        <Column style={styles.title}>
          <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{text.label}</Caption>
          <AppText variant="heading" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {siteNames[site]}
          </AppText>
        </Column>
        {hasRotationHints && site === suggestedSite && <Badge label={text.suggested} />}
        {hasRotationHints && (
          <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {lastUseDate ? text.lastUsed(countDaysBetween(lastUseDate, today)) : text.neverUsed}
          </Caption>
        )}
        {lastSite !== 'none' && lastSite !== site && (
          <Row aria-hidden style={styles.title}>
            <View style={[styles.legendRing, { borderColor: accents.amber.color }]} />
            <Caption maxFontSizeMultiplier={MAX_FONT_SCALE}>{text.lastShot}</Caption>
          </Row>
        )}
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingTop: spacing.sm, paddingBottom: 0 },
  details: { paddingVertical: spacing.md },
  title: { alignSelf: 'stretch' },
  legendRing: { width: 13, height: 13, borderWidth: 2.5, borderRadius: radius.pill },
});
