import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { AppText, Caption } from '@/design/AppText';
import { TextButton } from '@/design/Button';
import { Card } from '@/design/Card';
import { Row } from '@/design/layout';
import { DividedList } from '@/design/List';
import { QueryView } from '@/design/QueryView';
import { spacing } from '@/design/tokens';
import { useRecordQuery } from '@/features/runtime/useRecordQuery';
import { sideEffectsText } from '@/i18n/sideEffects';

import { RECENT_SIDE_EFFECTS_QUERY } from './recentSideEffectsQuery';
import { SideEffectRow } from './SideEffectRow';

const text = sideEffectsText.recent;

export function RecentSideEffectsCard() {
  const query = useRecordQuery(RECENT_SIDE_EFFECTS_QUERY);
  return (
    <QueryView query={query} loadingHeight={100}>
      {(sideEffects) => (
        <Card style={styles.card}>
          <Row>
            <AppText variant="heading" role="heading" style={styles.title}>
              {text.title}
            </AppText>
            <TextButton
              label={text.add}
              accessibilityLabel={text.addLabel}
              onPress={() => router.push('/log/side-effect')}
              style={styles.addButton}
            />
          </Row>
          {sideEffects.length === 0 && <Caption style={styles.empty}>{text.empty}</Caption>}
          <DividedList>
            {sideEffects.map((sideEffect) => (
              <SideEffectRow key={sideEffect.id} sideEffect={sideEffect} showsDate />
            ))}
          </DividedList>
        </Card>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 6 },
  title: { flex: 1 },
  addButton: { alignItems: 'flex-end' },
  empty: { marginBottom: spacing.gap },
});
