import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/design/AppText';
import { HeroScreen } from '@/design/HeroScreen';
import { IconButton } from '@/design/IconButton';
import { Column, Row } from '@/design/layout';
import { radius, spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { commonText } from '@/i18n/common';
import { onboardingText } from '@/i18n/onboarding';

import type { OnboardingValues } from './onboardingValues';

interface StepPosition {
  stepNumber: number;
  stepCount: number;
  onBack: () => void;
}

export interface StepProps {
  position: StepPosition;
  values: OnboardingValues;
  getError: (fieldPath: string) => string | undefined;
  onChange: (changes: Partial<OnboardingValues>) => void;
  onNext: () => void;
}

interface StepScreenProps {
  position: StepPosition;
  title: string;
  subtitle: string;
  footer: ReactNode;
  children: ReactNode;
}

export function StepScreen({ position, title, subtitle, footer, children }: StepScreenProps) {
  const { colors } = useTheme();
  const { stepNumber, stepCount, onBack } = position;
  const header = (
    <Column gap="md" style={styles.header}>
      <Row gap="md">
        <IconButton icon={ChevronLeft} variant="hero" label={commonText.back} onPress={onBack} />
        <Row fill accessible role="img" aria-label={onboardingText.progress(stepNumber, stepCount)}>
          {Array.from({ length: stepCount }, (_, index) => (
            <View
              key={index}
              style={[
                styles.segment,
                { backgroundColor: index < stepNumber ? colors.onHero : colors.heroControl },
              ]}
            />
          ))}
        </Row>
      </Row>
      <Column gap="xs">
        <AppText variant="display" tone="onHero" role="heading">
          {title}
        </AppText>
        <AppText tone="onHero">{subtitle}</AppText>
      </Column>
    </Column>
  );
  return (
    <HeroScreen header={header} footer={footer}>
      {children}
    </HeroScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  segment: { flex: 1, height: 5, borderRadius: radius.pill },
});
