import { Entrance } from '@/design/Entrance';
import { HeroScreen } from '@/design/HeroScreen';
import { spacing } from '@/design/tokens';
import { LevelCard } from '@/features/level/LevelCard';
import { LatestWeightCard } from '@/features/metrics/LatestWeightCard';
import { QuickAddTiles } from '@/features/metrics/QuickAddTiles';
import { WeekTotalsCard } from '@/features/metrics/WeekTotalsCard';
import { ReminderBanners } from '@/features/reminders/ReminderBanners';
import { MissedDoseCard } from '@/features/schedule/MissedDoseCard';
import { NextDoseCard } from '@/features/schedule/NextDoseCard';
import { RecentSideEffectsCard } from '@/features/sideEffects/RecentSideEffectsCard';
import { UrgentBanner } from '@/features/sideEffects/UrgentBanner';
import { SupplyCard } from '@/features/supply/SupplyCard';

import { TodayHeader } from './TodayHeader';

const groupStyle = { gap: spacing.gap };

/** Each card loads its own data, so a change to one record kind renders only its cards again. */
export function TodayScreen() {
  return (
    <HeroScreen isTab header={<TodayHeader />}>
      <Entrance style={groupStyle}>
        <UrgentBanner />
        <NextDoseCard />
        <MissedDoseCard />
        <ReminderBanners />
      </Entrance>
      <Entrance index={1}>
        <QuickAddTiles />
      </Entrance>
      <Entrance index={2} style={groupStyle}>
        <LevelCard />
        <LatestWeightCard />
        <SupplyCard />
        <WeekTotalsCard />
        <RecentSideEffectsCard />
      </Entrance>
    </HeroScreen>
  );
}
