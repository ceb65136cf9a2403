import { router } from 'expo-router';
import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Syringe from 'lucide-react-native/icons/syringe';

import { AppText } from '@/design/AppText';
import { Banner } from '@/design/Banner';
import { Button, TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Entrance } from '@/design/Entrance';
import { HeroScreen } from '@/design/HeroScreen';
import { Column, Row } from '@/design/layout';
import { Logo } from '@/design/Logo';
import { spacing } from '@/design/tokens';
import { onboardingText } from '@/i18n/onboarding';

import { BenefitRow } from './BenefitRow';

const text = onboardingText.welcome;

export function WelcomeStep({
  hasImported,
  onStart,
}: {
  hasImported: boolean;
  onStart: () => void;
}) {
  const header = (
    <Column align="center" gap="sm" style={{ paddingTop: spacing.xl, paddingBottom: spacing.md }}>
      <Logo size={84} />
      <AppText variant="display" tone="onHero" role="heading" align="center">
        {text.title}
      </AppText>
      <AppText tone="onHero" align="center">
        {text.subtitle}
      </AppText>
    </Column>
  );
  return (
    <HeroScreen header={header} footer={<Button label={text.start} onPress={onStart} />}>
      {hasImported && <Banner tone="success" message={text.imported} />}
      <Entrance>
        <Card style={{ gap: spacing.md, paddingBottom: spacing.xs }}>
          <BenefitRow icon={Syringe} title={text.logTitle} message={text.logMessage} />
          <BenefitRow
            icon={BellRing}
            accent="amber"
            title={text.remindTitle}
            message={text.remindMessage}
          />
          <Column>
            <BenefitRow
              icon={ShieldCheck}
              accent="green"
              title={text.privacyTitle}
              message={text.privacyMessage}
            />
            <TextButton label={text.privacyLink} onPress={() => router.push('/privacy')} />
          </Column>
        </Card>
      </Entrance>
      <Row wrap justify="space-evenly" gap="md" style={{ rowGap: 0 }}>
        <TextButton label={text.restore} onPress={() => router.push('/restore')} />
        <TextButton label={text.import} onPress={() => router.push('/import')} />
      </Row>
    </HeroScreen>
  );
}
