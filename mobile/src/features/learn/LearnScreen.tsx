import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { StyleSheet } from 'react-native';

import { INSIGHT_TOPICS } from '@/core/records/insight';
import { AppText } from '@/design/AppText';
import { Badge } from '@/design/Badge';
import { Entrance } from '@/design/Entrance';
import { IconBadge } from '@/design/IconBadge';
import { Row } from '@/design/layout';
import { ListCard, ListRow } from '@/design/List';
import { Screen } from '@/design/Screen';
import { SectionHeader } from '@/design/SectionHeader';
import { themes } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { GATED_FEATURES } from '@/features/plus/gatedFeatures';
import { useEntitlement } from '@/features/plus/useEntitlement';
import { useOpenFeature } from '@/features/plus/useOpenFeature';
import { useQuizResult } from '@/features/quiz/useQuizResult';
import { RedFlagsRow } from '@/features/sideEffects/RedFlagsRow';
import { insightsText } from '@/i18n/insights';
import { learnText } from '@/i18n/learn';
import { plusText } from '@/i18n/plus';

const GRADIENT_COLORS = [themes.dark.colors.hero, themes.light.colors.hero] as const;

function PlusBadge() {
  const { status } = useEntitlement();
  return status === 'inactive' ? <Badge label={plusText.badge} accent="amber" /> : null;
}

function InsightsCard({ onPress }: { onPress: () => void }) {
  const { colors } = useTheme();
  return (
    <Touchable onPress={onPress}>
      <LinearGradient colors={GRADIENT_COLORS} end={{ x: 1, y: 1 }} style={styles.card}>
        <Row gap="gap">
          <IconBadge icon={GATED_FEATURES.insights.icon} size={44} />
          <Row fill wrap justify="space-between">
            <AppText variant="title" tone="onHero">
              {learnText.insights.title}
            </AppText>
            <PlusBadge />
          </Row>
          <ChevronRight color={colors.onHero} size={18} />
        </Row>
        <AppText tone="onHero">{learnText.insights.message}</AppText>
        <Row wrap>
          {INSIGHT_TOPICS.map((topic) => (
            <Badge key={topic} label={insightsText.topicNames[topic]} accent="blue" />
          ))}
        </Row>
      </LinearGradient>
    </Touchable>
  );
}

export function LearnScreen() {
  const openFeature = useOpenFeature();
  const { data: quizResult } = useQuizResult();
  const { library, quiz } = GATED_FEATURES;
  return (
    <Screen kind="tab" title={learnText.title}>
      <Entrance>
        <InsightsCard onPress={() => openFeature('insights')} />
      </Entrance>
      <SectionHeader title={learnText.explore} />
      <Entrance index={1}>
        <ListCard>
          <ListRow
            icon={library.icon}
            accent={library.accent}
            title={learnText.library.title}
            subtitle={learnText.library.message}
            value={<PlusBadge />}
            onPress={() => openFeature('library')}
          />
          <ListRow
            icon={quiz.icon}
            accent={quiz.accent}
            title={learnText.quiz.title}
            subtitle={quizResult ? learnText.quiz.savedResult : learnText.quiz.message}
            value={<PlusBadge />}
            onPress={() => openFeature('quiz')}
          />
        </ListCard>
      </Entrance>
      <SectionHeader title={learnText.safetySection} />
      <Entrance index={2}>
        <ListCard>
          <ListRow
            icon={ShieldAlert}
            accent="amber"
            title={learnText.safety.title}
            subtitle={learnText.safety.message}
            onPress={() => router.navigate('/safety')}
          />
          <RedFlagsRow />
        </ListCard>
      </Entrance>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.lg, padding: spacing.md, gap: spacing.md },
});
