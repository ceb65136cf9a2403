import type { Href } from 'expo-router';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowRightLeft from 'lucide-react-native/icons/arrow-right-left';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Award from 'lucide-react-native/icons/award';
import Flag from 'lucide-react-native/icons/flag';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { getMedicationName } from '@/core/records/medication';
import type { TimelineEvent } from '@/core/timeline';
import { getScalarWeightUnit, type WeightUnit } from '@/core/units';
import { doseStyles, getDoseAccentName, photoStyle, type RecordStyle } from '@/design/recordStyles';
import type { Formatter } from '@/i18n/formatter';
import { doseNouns, siteNames } from '@/i18n/names';
import { timelineText } from '@/i18n/timeline';

export function getEventStyle(event: TimelineEvent): RecordStyle {
  if (event.type === 'photo') return photoStyle;
  if (event.type === 'milestone') {
    return { icon: event.milestone.percentLost === null ? Flag : Award, accent: 'green' };
  }
  const { shot } = event;
  const accent = getDoseAccentName(shot.medicationId, shot.doseMg);
  switch (event.type) {
    case 'shot':
      return doseStyles[shot.form];
    case 'first_shot':
      return { icon: Sparkles, accent };
    case 'medication_change':
      return { icon: ArrowRightLeft, accent };
    case 'dose_change':
      return { icon: shot.doseMg > event.previousShot.doseMg ? ArrowUp : ArrowDown, accent };
  }
}

export function getEventHref(event: TimelineEvent): Href {
  if (event.type === 'photo') return { pathname: '/photos/[id]', params: { id: event.photo.id } };
  if (event.type === 'milestone') return { pathname: '/progress', params: { section: 'results' } };
  return { pathname: '/log/shot', params: { id: event.shot.id } };
}

export function describeEvent(
  event: TimelineEvent,
  { formatDose, formatWeight }: Formatter,
  weightUnit: WeightUnit,
): { title: string; detail: string | null } {
  switch (event.type) {
    case 'photo': {
      const { weightKg } = event.photo;
      const detail = weightKg === null ? null : formatWeight(weightKg, weightUnit);
      return { title: timelineText.photo, detail };
    }
    case 'milestone': {
      const { percentLost, weightKg, changeKg } = event.milestone;
      return {
        title:
          percentLost === null ? timelineText.goalReached : timelineText.percentLost(percentLost),
        detail: timelineText.describeWeight(
          formatWeight(weightKg, weightUnit),
          formatWeight(-changeKg, getScalarWeightUnit(weightUnit)),
        ),
      };
    }
    case 'shot': {
      const { site } = event.shot;
      return {
        title: getMedicationName(event.shot),
        detail: site === 'none' ? null : siteNames[site],
      };
    }
    case 'first_shot':
      return {
        title: timelineText.firstDose(doseNouns[event.shot.form]),
        detail: getMedicationName(event.shot),
      };
    case 'dose_change':
    case 'medication_change': {
      const { shot, previousShot } = event;
      const previousDose = `${getMedicationName(previousShot)} ${formatDose(previousShot.doseMg)}`;
      const title =
        event.type === 'dose_change'
          ? timelineText.doseChanged(shot.doseMg > previousShot.doseMg)
          : timelineText.switchedTo(getMedicationName(shot));
      return { title, detail: timelineText.previously(previousDose) };
    }
  }
}
