const POISON_HELP_NUMBER = '1-800-222-1222';

export const redFlagText = {
  title: 'When to get help',
  linkHint: 'Symptoms that shouldn’t wait',
  intro: 'These symptoms need medical attention, however you would rate them.',
  emergency: {
    title: 'Call emergency services',
    points: [
      'Swelling of your face, lips, tongue or throat',
      'Trouble breathing or swallowing',
      'A severe rash',
      'Fainting',
      'Vomiting with blood, chest pain or confusion',
    ],
  },
  stopAndCall: {
    title: 'Stop your medication and call your provider now',
    points: ['Severe pain in your abdomen, with or without vomiting. It may reach your back.'],
  },
  overdose: {
    title: 'If you took too much',
    points: [
      `Call your provider or go to an emergency room at once. In the US, you can call Poison Help at ${POISON_HELP_NUMBER}.`,
    ],
    call: 'Call Poison Help (US)',
    phoneUrl: `tel:${POISON_HELP_NUMBER}`,
    callFailed: `Couldn’t start the call. Dial ${POISON_HELP_NUMBER}.`,
  },
  callPromptly: {
    title: 'Call your provider promptly',
    points: [
      'Pain in your upper abdomen, fever, yellow skin or eyes, or pale stool',
      'Nausea, vomiting or diarrhea that doesn’t go away',
      'No fluids kept down for 12 hours, very little urine, or lightheadedness',
      'Diarrhea for more than 2 days, or bloody or black stool',
      'Severe constipation',
      'Signs of low blood sugar: feeling shaky, sweaty or confused',
      'Changes in your vision, if you have diabetes',
      'A racing heart while at rest',
      'A lump in your neck, or hoarseness',
      'Pregnancy, or planned surgery or sedation',
    ],
  },
  source:
    'From the US Wegovy label and Medication Guide, and general patient guidance on vomiting and diarrhea. This list isn’t complete and isn’t medical advice. If you’re worried, call your provider.',
};
