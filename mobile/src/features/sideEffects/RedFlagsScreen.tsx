import OctagonAlert from 'lucide-react-native/icons/octagon-alert';
import Phone from 'lucide-react-native/icons/phone';
import Siren from 'lucide-react-native/icons/siren';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/design/AppText';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Column, Row } from '@/design/layout';
import type { RecordStyle } from '@/design/recordStyles';
import { Screen } from '@/design/Screen';
import { useTheme } from '@/design/useTheme';
import { runAction } from '@/features/runtime/actions';
import { useAppContext } from '@/features/runtime/useAppContext';
import { redFlagText } from '@/i18n/redFlags';

interface RedFlagCardProps extends RecordStyle {
  section: { title: string; points: readonly string[] };
  children?: ReactNode;
}

function RedFlagCard({ icon, accent, section, children }: RedFlagCardProps) {
  const { color } = useTheme().accents[accent];
  return (
    <Card>
      <Row gap="gap">
        <IconBadge icon={icon} accent={accent} />
        <AppText variant="heading" role="heading">
          {section.title}
        </AppText>
      </Row>
      <Column role="list" gap="sm">
        {section.points.map((point) => (
          <Row key={point} role="listitem" align="flex-start">
            <AppText aria-hidden color={color} style={styles.bullet}>
              •
            </AppText>
            <AppText>{point}</AppText>
          </Row>
        ))}
      </Column>
      {children}
    </Card>
  );
}

/** The symptoms that need medical attention at any severity, most urgent first. */
export function RedFlagsScreen() {
  const context = useAppContext();
  const { emergency, stopAndCall, overdose, callPromptly } = redFlagText;

  function callPoisonHelp(): void {
    runAction(context, () => context.systemLinks.openUrl(overdose.phoneUrl), overdose.callFailed);
  }

  return (
    <Screen title={redFlagText.title}>
      <AppText tone="mutedText">{redFlagText.intro}</AppText>
      <RedFlagCard icon={Siren} accent="rose" section={emergency} />
      <RedFlagCard icon={OctagonAlert} accent="orange" section={stopAndCall} />
      <RedFlagCard icon={TriangleAlert} accent="amber" section={overdose}>
        <Button
          label={overdose.call}
          icon={Phone}
          variant="secondary"
          isCompact
          onPress={callPoisonHelp}
        />
      </RedFlagCard>
      <RedFlagCard icon={Stethoscope} accent="blue" section={callPromptly} />
      <Caption>{redFlagText.source}</Caption>
    </Screen>
  );
}

const styles = StyleSheet.create({
  bullet: { flexShrink: 0 },
});
