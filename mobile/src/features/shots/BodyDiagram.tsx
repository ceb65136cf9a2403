import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';

import { INJECTION_SITES, type InjectionSite, type ShotSite } from '@/core/records/shot';
import { Caption } from '@/design/AppText';
import { MIN_TOUCH_SIZE, radius } from '@/design/tokens';
import { Touchable } from '@/design/Touchable';
import { useTheme } from '@/design/useTheme';
import { siteNames } from '@/i18n/names';
import { shotsText } from '@/i18n/shots';

/** One unit is one point, and x = 0 is the body's center line. */
const WIDTH = 152;
const HEIGHT = 250;
const MARKER_SIZE = 26;

const LEFT_HALF_PATH =
  'M0.3 42H-9C-9 50-11 55-19 58C-29 61-40 62-46 71C-52 80-53 94-56 108C-58 120-62 130-65 142' +
  'C-68 155-69 168-71 179C-74 186-74 195-69 197C-63 198-60 190-60 181C-56 169-50 157-47 144' +
  'C-44 132-39 122-35 106C-32 118-29 128-30 140C-32 154-38 165-38 184C-38 206-34 224-29 250H-7' +
  'C-6 238-3 222-2 200C-2 197-1 196 0.3 196Z';

/** A mirror view: the user's left is on the left. */
const SITE_CENTERS: Record<InjectionSite, { x: number; y: number }> = {
  abd_l: { x: -16, y: 150 },
  abd_r: { x: 16, y: 150 },
  thigh_l: { x: -20, y: 214 },
  thigh_r: { x: 20, y: 214 },
  arm_l: { x: -45, y: 104 },
  arm_r: { x: 45, y: 104 },
};

interface BodyDiagramProps {
  selectedSite: ShotSite;
  lastSite: ShotSite | null;
  onSelect: (site: InjectionSite) => void;
}

function SiteButton({ site, ...props }: BodyDiagramProps & { site: InjectionSite }) {
  const { colors, accents } = useTheme();
  const isSelected = site === props.selectedSite;
  const isLast = site === props.lastSite && !isSelected;
  const { x, y } = SITE_CENTERS[site];
  // Touch areas near the center line extend outward, so that the two sides never overlap.
  const touchX = Math.sign(x) * Math.max(Math.abs(x), MIN_TOUCH_SIZE / 2);
  return (
    <Touchable
      role="radio"
      aria-label={siteNames[site]}
      aria-checked={isSelected}
      accessibilityHint={isLast ? shotsText.site.lastShot : undefined}
      onPress={() => props.onSelect(site)}
      style={[
        styles.touchArea,
        { left: WIDTH / 2 + touchX - MIN_TOUCH_SIZE / 2, top: y - MIN_TOUCH_SIZE / 2 },
      ]}
    >
      <View
        style={[
          styles.marker,
          { left: x - touchX, backgroundColor: colors.surface, borderColor: colors.primary },
          isLast && { borderWidth: 3.5, borderColor: accents.amber.color },
          isSelected && {
            backgroundColor: colors.primary,
            boxShadow: `0 0 0 5px ${colors.primary}40`,
          },
        ]}
      >
        {isSelected && <Check color={colors.onPrimary} size={15} strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

export function BodyDiagram(props: BodyDiagramProps) {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={shotsText.site.label} style={styles.diagram}>
      <Svg aria-hidden width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} 0 ${WIDTH} ${HEIGHT}`}>
        <G fill={colors.primaryTint}>
          <Ellipse cx={0} cy={25} rx={17} ry={21} />
          <Path d={LEFT_HALF_PATH} />
          <Path d={LEFT_HALF_PATH} transform="scale(-1 1)" />
        </G>
      </Svg>
      <Caption aria-hidden maxFontSizeMultiplier={1.3} style={[styles.side, { left: 0 }]}>
        {shotsText.site.left}
      </Caption>
      <Caption aria-hidden maxFontSizeMultiplier={1.3} style={[styles.side, { right: 0 }]}>
        {shotsText.site.right}
      </Caption>
      {INJECTION_SITES.map((site) => (
        <SiteButton key={site} {...props} site={site} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: WIDTH, height: HEIGHT, alignSelf: 'flex-end' },
  side: { position: 'absolute', top: 22 },
  touchArea: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: radius.pill,
  },
});
