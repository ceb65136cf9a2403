import type { MissedDoseGuidance, WeeklyLabelId } from '@/core/missedDose';

const TIRZEPATIDE_RULE =
  'a missed dose can be taken up to 4 days (96 hours) late, and is skipped after that';

const weeklyRules: Record<WeeklyLabelId, string> = {
  ozempic: 'a missed dose can be taken up to 5 days late, and is skipped after that',
  wegovy:
    'a missed dose can be taken if the next one is more than 2 days (48 hours) away, and is skipped if it’s closer',
  mounjaro: TIRZEPATIDE_RULE,
  zepbound: TIRZEPATIDE_RULE,
  trulicity:
    'a missed dose can be taken if the next one is at least 3 days (72 hours) away, and is skipped otherwise',
};

const ASK_PROVIDER = 'Ask your provider or pharmacist what to do about the missed dose.';
const CALL_PROVIDER = 'Call your provider before your next dose';
const SAXENDA_SKIP_RULE = 'to skip a missed dose, with no extra or larger dose to make up for it';
const SAXENDA_GAP_RULE = 'more than 3 days since the last dose means restarting at a lower dose';

interface GuidanceText {
  title: string;
  message: string;
  providerNote: string;
}

function describeGuidance(guidance: MissedDoseGuidance, name: string): GuidanceText {
  const label = `The ${name} label says`;
  const providerNote = 'If you’re unsure, ask your provider or pharmacist.';
  const restartNote = 'Only your prescriber can decide on the dose.';
  switch (guidance.kind) {
    case 'within_limit':
      return {
        title: 'Still inside the label’s window',
        message: `${label} ${weeklyRules[guidance.labelId]}. Either way, your usual weekday then resumes.`,
        providerNote,
      };
    case 'at_limit':
      return {
        title: 'The label’s limit falls today',
        message: `${label} ${weeklyRules[guidance.labelId]}. Which applies today depends on the hour your dose was due.`,
        providerNote,
      };
    case 'past_limit':
      return {
        title: 'Past the label’s window',
        message: `${label} ${weeklyRules[guidance.labelId]}. For this delay, it says to skip it and resume on your usual weekday.`,
        providerNote,
      };
    case 'wegovy_long_gap':
      return {
        title: CALL_PROVIDER,
        message: `${label} to call your provider after 2 or more missed doses in a row, because you may need to restart at a lower dose.`,
        providerNote: restartNote,
      };
    case 'saxenda_skip':
      return { title: 'Missed a day?', message: `${label} ${SAXENDA_SKIP_RULE}.`, providerNote };
    case 'saxenda_at_gap_limit':
      return {
        title: 'The label’s limit falls today',
        message: `${label} ${SAXENDA_SKIP_RULE}, and that ${SAXENDA_GAP_RULE}. Whether that applies today depends on the hour.`,
        providerNote: 'If more than 3 days have passed, call your provider before your next dose.',
      };
    case 'saxenda_long_gap':
      return {
        title: CALL_PROVIDER,
        message: `${label} that ${SAXENDA_GAP_RULE}.`,
        providerNote: restartNote,
      };
    case 'tablet_skip':
      return {
        title: 'Missed a day?',
        message: `${label} to skip a missed pill and resume the next day, with never more than one pill a day.`,
        providerNote,
      };
    case 'multiple_missed':
      return {
        title: 'It’s been a while',
        message: `More than one dose hasn’t been logged, and the ${name} label has no rule for a gap this long.`,
        providerNote: 'Ask your provider before your next dose.',
      };
    case 'off_label_schedule':
      return {
        title: 'Missed a dose?',
        message: 'Your schedule differs from the label’s, so its missed-dose rule may not fit.',
        providerNote: ASK_PROVIDER,
      };
    case 'no_label':
      return {
        title: 'Missed a dose?',
        message: `Pennant has no label guidance for ${name}.`,
        providerNote: ASK_PROVIDER,
      };
  }
}

export const missedDoseText = {
  describeGuidance,
  weekdayNote:
    'After a late shot, Pennant counts a week from that day. To keep your weekday, choose Fixed weekdays in your schedule.',
  alreadyTaken: 'I forgot to log it',
  skip: 'Mark as skipped',
};
