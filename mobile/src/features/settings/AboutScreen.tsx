import Constants from 'expo-constants';

import { AppText, Caption } from '@/design/AppText';
import { Column } from '@/design/layout';
import { Logo } from '@/design/Logo';
import { Screen } from '@/design/Screen';
import { TextCard } from '@/design/TextCard';
import { spacing } from '@/design/tokens';
import { useTheme } from '@/design/useTheme';
import { commonText } from '@/i18n/common';
import { settingsText } from '@/i18n/settings';

const text = settingsText.about;

export function AboutScreen() {
  const { colors } = useTheme();
  const version = Constants.expoConfig?.version;
  return (
    <Screen title={text.title}>
      <Column align="center" gap="xs" style={{ paddingVertical: spacing.md }}>
        <Logo size={72} penColor={colors.primary} />
        <AppText variant="title">{commonText.appName}</AppText>
        {version && <Caption>{text.version(version)}</Caption>}
      </Column>
      <TextCard heading={text.purposeTitle} body={text.purpose} />
      <TextCard heading={text.sourcesTitle} body={text.sources} />
    </Screen>
  );
}
