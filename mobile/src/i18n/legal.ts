export interface LegalDocument {
  title: string;
  sections: readonly { heading: string; body: string }[];
}

export const privacyDocument: LegalDocument = {
  title: 'Privacy',
  sections: [
    {
      heading: 'Your records stay on this phone',
      body: 'Your doses, weights, food, side effects, notes and photos are stored only here. Pennant has no account, no ads and no analytics, and your health data is never sold or shared.',
    },
    {
      heading: 'They aren’t in your cloud backup',
      body: 'Pennant keeps its records and photos out of iCloud and Google backups and out of phone-to-phone transfers. To keep your history when you change phones, export a backup in Settings first. The exported file isn’t encrypted, so store it somewhere you trust.',
    },
    {
      heading: 'The free app sends nothing',
      body: 'Pennant contacts its server only when a Pennant Plus feature needs it. A journey card, report or export leaves the phone only when you share it.',
    },
    {
      heading: 'What an insight sends',
      body: 'After you agree, each request carries a random device token, the topic, your medication, your last dose, the days since then, and the kind, severity and age in days of your side effects from the last 14 days. Names you typed are sent as “other”. Notes, dates, weights and photos are never sent. The server passes the summary to its own language model and stores neither the request nor the answer.',
    },
    {
      heading: 'The purchase check',
      body: 'Before your first insight and after a renewal, Pennant sends your store receipt to its server. The server checks an App Store receipt itself, and asks Google about a Google Play one. It doesn’t keep the receipt.',
    },
    {
      heading: 'What the server keeps',
      body: 'For this phone: a random number, kept for up to 180 days and linked to your subscription. For your subscription: a one-way hash of the purchase number, when it ends and when the store last confirmed it, kept for about a year after it ends. For both: the last day with an insight request, and how many there were. Your network address is held in memory for up to an hour to limit abuse, and is never saved or logged.',
    },
    {
      heading: 'Library updates',
      body: 'The library refreshes the warnings of every medication together and without your device token, so the request doesn’t reveal what you take.',
    },
    {
      heading: 'Deleting your data',
      body: '“Delete all data” in Settings erases your records, photos, settings, reminders and device token. If you’re online, it also asks the server to forget this phone. A subscription belongs to your store account and continues until you cancel it there.',
    },
  ],
};

export const termsDocument: LegalDocument = {
  title: 'Terms of use',
  sections: [
    {
      heading: 'Not medical advice',
      body: 'Pennant is a diary and a source of general information. It is not a medical device and doesn’t diagnose, treat or recommend a dose. Insights are written by AI and can be wrong. Follow your provider and the leaflet that comes with your medication.',
    },
    {
      heading: 'Dates and reminders are estimates',
      body: 'Predicted dates, medication levels and goal dates are calculated from what you log. Your phone can delay or silence a reminder, so don’t rely on Pennant alone to take your medication.',
    },
    {
      heading: 'What is free',
      body: 'Logging, reminders, the calendar, the weekly overview, goals, photos, the journey card, backups and safety information need no subscription.',
    },
    {
      heading: 'Pennant Plus',
      body: 'The subscription is charged to your App Store or Google Play account at the price shown before you buy. It renews each month or year until you cancel in your store account, at least 24 hours before it renews. A free trial becomes a paid subscription unless you cancel before it ends. The store handles refunds. Insights are limited to 30 a day on each device, and 90 a day on one subscription.',
    },
    {
      heading: 'Your records are yours',
      body: 'They exist only on your phone, so Pennant can’t recover them if it’s lost. Export a backup regularly. Your entries stay readable and exportable after a subscription ends.',
    },
  ],
};
