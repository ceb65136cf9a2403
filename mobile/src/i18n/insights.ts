import type { InsightTopic } from '@/core/records/insight';

import { pluralize } from './plural';

const topicNames: Record<InsightTopic, string> = {
  after_dose: 'After my dose',
  food: 'What to eat',
  side_effects: 'Side effects',
};

const topicDescriptions: Record<InsightTopic, string> = {
  after_dose: 'What people often notice after a dose, and what may help.',
  food: 'Meals and drinks that tend to sit well, given how you’ve been feeling.',
  side_effects: 'Ways to ease side effects, and when to call your provider.',
};

export const insightsText = {
  title: 'Insights',
  topic: 'Topic',
  topicNames,
  topicDescriptions,
  ask: 'Get insight',
  askAgain: 'Ask again',
  writing: 'Writing your insight…',
  writingDetail: 'This can take up to 20 seconds.',
  dayAfterDose: (dayCount: number) =>
    dayCount === 0 ? 'The day of your dose' : `Day ${dayCount} after your dose`,
  daysAgo: (dayCount: number) =>
    ['today', 'yesterday'][dayCount] ?? `${pluralize(dayCount, 'day')} ago`,
  writtenByAi: 'Written by AI',
  remaining: (requestCount: number) => `${requestCount} left today`,
  standingNote: 'This is not medical advice. Contact your provider about your treatment.',
  notSaved: 'This answer couldn’t be saved. Check your phone’s free space.',
  summary: {
    title: 'Only this is sent',
    pastTitle: 'What was sent',
    noMedication: 'No medication yet',
    otherMedication: 'Other medication',
    noDose: 'no dose logged',
    sentence: (treatment: string, sideEffectCount: number) =>
      `${treatment}, and ${sideEffectCount === 0 ? 'no side effects' : pluralize(sideEffectCount, 'side effect')} from the last 14 days. No name, no notes, no photos.`,
    medication: 'Medication',
    lastDose: 'Last dose',
    sideEffects: 'Side effects',
    otherSideEffect: 'Other',
    none: 'None',
    sideEffect: (name: string, severity: number, when: string) =>
      `${name}, ${severity} of 5, ${when}`,
  },
  consent: {
    title: 'Send this for an insight?',
    purpose: 'Pennant’s server passes this summary to an AI model and keeps no copy of it.',
    token:
      'Your store receipt confirms your plan, and a random device token, tied to your subscription, counts your requests. Your name, notes, dates, photos and any names you typed are never sent.',
    agree: 'Agree and send',
    decline: 'Not now',
    withdrawn: 'We’ll ask before sending anything',
    withdraw: 'Ask me again before sending',
  },
  failures: {
    offline: {
      title: 'You’re offline',
      message: 'Insights need a connection; your logs are saved.',
    },
    timeout: { title: 'That took too long', message: 'No answer came in time. Try again.' },
    service_error: {
      title: 'Insights aren’t available',
      message: 'Something went wrong on our side. Your logs are saved. Try again in a moment.',
    },
    unconfirmed: {
      title: 'We couldn’t confirm your subscription',
      message: 'Check that you’re signed in to the store, restore your purchase, then try again.',
    },
    daily_limit: {
      title: 'That’s all for today',
      message: 'You’ve reached the daily limit for insights.',
    },
    refused: {
      title: 'No answer this time',
      message:
        'We can’t give guidance on this. Please talk to your provider or pharmacist. If you feel very unwell, call emergency services.',
    },
  },
  limitReset: (time: string) => `You can ask again after ${time}.`,
  sources: {
    title: 'Sources',
    message:
      'The AI is given facts from your medication’s US label and general advice from these sources. It can still be wrong.',
    messageWithoutLabel:
      'No label applies to this answer, so the AI is given only general advice from these sources and a list of warning signs. It can still be wrong.',
    label: (medicationName: string) => `${medicationName} label`,
    references: [
      {
        title: 'Eating on a GLP-1 medication',
        publisher: 'GLP-1 Dietitian Hub, on a 2025 joint advisory',
        url: 'https://www.glp1dietitianhub.com/p/new-glp-1-nutrition-insights-how',
      },
      {
        title: 'Nausea and vomiting',
        publisher: 'Kaiser Permanente',
        url: 'https://healthy.kaiserpermanente.org/health-wellness/health-encyclopedia/he.nausea-and-vomiting-care-instructions.ut1919',
      },
      {
        title: 'Vomiting',
        publisher: 'Middlesex Health',
        url: 'https://middlesexhealth.org/learning-center/definitions/vomiting',
      },
      {
        title: 'Constipation',
        publisher: 'US National Institutes of Health',
        url: 'https://www.niddk.nih.gov/health-information/digestive-diseases/constipation/eating-diet-nutrition',
      },
      {
        title: 'Diarrhea',
        publisher: 'Troy Gastroenterology',
        url: 'https://troygastro.com/conditions/diarrhea/',
      },
      {
        title: 'Heartburn',
        publisher: 'The Healthcast',
        url: 'https://thehealthcast.com/gastrointestinal-problems/health-tip-help-manage-gerd',
      },
    ],
  },
  history: {
    title: 'Past answers',
    answerTitle: 'Past answer',
    emptyTitle: 'No answers yet',
    emptyMessage: 'Each insight you get is saved here, on this phone.',
    delete: 'Delete answer',
    deleted: 'Answer deleted',
  },
};
