import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';

import { CRITERION_POINTS, type MedicationMatch } from '@/core/quiz';
import type { QuizAnswers } from '@/core/records/quizResult';
import { AppText, Caption } from '@/design/AppText';
import { TouchableCard } from '@/design/Card';
import type { Icon } from '@/design/icon';
import { Column, Row } from '@/design/layout';
import { LineIcon } from '@/design/LineIcon';
import type { AccentName } from '@/design/theme';
import { radius } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { libraryText } from '@/i18n/library';
import { quizText } from '@/i18n/quiz';

const REASON_LINE_HEIGHT = 20;

interface ReasonProps {
  icon: Icon;
  accent: AccentName;
  text: string;
  points?: number;
}

function Reason({ icon, accent, text, points }: ReasonProps) {
  const { color } = useTheme().accents[accent];
  return (
    <Row align="flex-start">
      <LineIcon icon={icon} color={color} size={17} lineHeight={REASON_LINE_HEIGHT} />
      <AppText color={accent === 'green' ? undefined : color} style={styles.reason}>
        {text}
      </AppText>
      {points ? <Caption style={styles.points}>{quizText.scoring.points(points)}</Caption> : null}
    </Row>
  );
}

function RankBadge({ rank }: { rank: number }) {
  const { colors } = useTheme();
  const isBest = rank === 1;
  return (
    <View style={[styles.rank, { backgroundColor: isBest ? colors.primary : colors.track }]}>
      <AppText variant="heading" tone={isBest ? 'onPrimary' : 'text'} maxFontSizeMultiplier={1.3}>
        {rank}
      </AppText>
    </View>
  );
}

export function MatchCard({ match, aim }: { match: MedicationMatch; aim: QuizAnswers['aim'] }) {
  const { colors } = useTheme();
  const { profile, rank, points, metCriteria, unmetCriteria } = match;
  return (
    <TouchableCard onPress={() => router.navigate(`/library/${profile.id}`)}>
      <Row gap="gap">
        <RankBadge rank={rank} />
        <Column fill>
          <AppText variant="heading">{profile.name}</AppText>
          <Caption>{`${libraryText.regimen(profile)} · ${quizText.points(points)}`}</Caption>
        </Column>
        <ChevronRight color={colors.mutedText} size={18} />
      </Row>
      <Column gap="xs">
        {aim !== profile.aim && (
          <Reason icon={TriangleAlert} accent="amber" text={quizText.notApproved(profile.aim)} />
        )}
        {metCriteria.map((criterion) => (
          <Reason
            key={criterion}
            icon={Check}
            accent="green"
            text={quizText.describeCriterion(criterion, profile, true)}
            points={CRITERION_POINTS[criterion]}
          />
        ))}
        {unmetCriteria
          .filter((criterion) => criterion !== 'aim')
          .map((criterion) => (
            <Reason
              key={criterion}
              icon={Minus}
              accent="slate"
              text={quizText.describeCriterion(criterion, profile, false)}
            />
          ))}
      </Column>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  rank: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  reason: { flex: 1, fontSize: 14, lineHeight: REASON_LINE_HEIGHT },
  points: { flexShrink: 0, lineHeight: REASON_LINE_HEIGHT },
});
