import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { KeyboardScrollView } from './KeyboardScrollView';
import { screenContentStyle, ScreenFrame } from './ScreenFrame';
import { spacing } from './tokens';
import { useTheme } from './useTheme';

const FADE_HEIGHT = 260;
const OVERSCROLL_HEIGHT = 1000;

interface HeroScreenProps {
  /** Drawn on solid blue, in the `onHero` tone. */
  header: ReactNode;
  footer?: ReactNode;
  isTab?: boolean;
  /** Cards, behind which the blue fades out. */
  children: ReactNode;
}

export function HeroScreen({ header, footer, isTab, children }: HeroScreenProps) {
  const { colors } = useTheme();
  return (
    <ScreenFrame isHero isTab={isTab} footer={footer}>
      <KeyboardScrollView>
        <View style={[styles.overscroll, { backgroundColor: colors.hero }]} />
        <View style={[styles.header, { backgroundColor: colors.hero }]}>{header}</View>
        <View style={screenContentStyle}>
          <LinearGradient
            colors={[colors.hero, colors.hero, colors.background]}
            locations={[0, 0.15, 1]}
            style={styles.fade}
          />
          {children}
        </View>
      </KeyboardScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    height: OVERSCROLL_HEIGHT,
    width: '100%',
  },
  header: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  fade: { position: 'absolute', top: -1, left: 0, right: 0, height: FADE_HEIGHT },
});
