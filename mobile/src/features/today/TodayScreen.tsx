import { HeroScreen } from '@/design/HeroScreen';

import { TodayHeader } from './TodayHeader';

export function TodayScreen() {
  return (
    <HeroScreen isTab header={<TodayHeader />}>
      <></>
    </HeroScreen>
  );
}
