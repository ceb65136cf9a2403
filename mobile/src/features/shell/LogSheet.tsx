import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';

import { DAILY_METRIC_TYPES } from '@/core/records/metric';
import { AppText } from '@/design/AppText';
import { Card, TouchableCard } from '@/design/Card';
import { IconBadge } from '@/design/IconBadge';
import { Row } from '@/design/layout';
import { doseStyles, metricStyles, photoStyle, sideEffectStyle } from '@/design/recordStyles';
import { SectionHeader } from '@/design/SectionHeader';
import { Sheet } from '@/design/Sheet';
import { spacing } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useDoseForm } from '@/features/profile/useDoseForm';
import { capitalizeText, doseNouns, metricNames } from '@/i18n/names';
import { shellText } from '@/i18n/shell';

const text = shellText.logSheet;

/** The hub behind the tab bar's “+”. */
export function LogSheet({ onClose }: { onClose: () => void }) {
  const form = useDoseForm();
  const mainEntries = [
    { ...doseStyles[form], label: capitalizeText(doseNouns[form]), href: '/log/shot' },
    { ...metricStyles.weight, label: metricNames.weight, href: '/log/metric?type=weight' },
    { ...sideEffectStyle, label: text.sideEffect, href: '/log/side-effect' },
    { ...photoStyle, label: text.photo, href: '/log/photo' },
  ];

  function openForm(href: Href): void {
    onClose();
    router.push(href);
  }

  return (
    <Sheet title={text.title} onClose={onClose}>
      <Row wrap gap="gap" align="stretch">
        {mainEntries.map(({ icon, accent, label, href }) => (
          <TouchableCard key={href} onPress={() => openForm(href)} style={styles.tile}>
            <IconBadge icon={icon} accent={accent} size={44} />
            <AppText variant="heading" maxFontSizeMultiplier={1.5}>
              {label}
            </AppText>
          </TouchableCard>
        ))}
      </Row>
      <SectionHeader title={text.otherMetrics} />
      <Card style={styles.metrics}>
        {DAILY_METRIC_TYPES.map((type) => (
          <Touchable
            key={type}
            onPress={() => openForm(`/log/metric?type=${type}`)}
            style={styles.metric}
          >
            <IconBadge {...metricStyles[type]} size={40} />
            <AppText variant="caption" maxFontSizeMultiplier={1.25}>
              {metricNames[type]}
            </AppText>
          </Touchable>
        ))}
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.sm },
  metric: { width: '25%', alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
});
