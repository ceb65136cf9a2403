import type { SupplyContainer } from '@/core/records/supply';
import type { StorageLimit } from '@/core/storageLimits';
import type { SupplyStatus } from '@/core/supplyUsage';

import { pluralize } from './plural';

const containerNames: Record<SupplyContainer, string> = {
  single_dose: 'Single doses',
  multi_dose_pen: 'Multi-dose pen',
  multi_dose_vial: 'Multi-dose vial',
  bottle: 'Pill bottle',
};

const doseCountLabels: Record<SupplyContainer, string> = {
  single_dose: 'Pens, vials or syringes in the box',
  multi_dose_pen: 'Doses in the pen',
  multi_dose_vial: 'Doses in the vial',
  bottle: 'Pills in the bottle',
};

const statusNames: Record<SupplyStatus, string> = {
  unopened: 'Unopened',
  in_use: 'In use',
  used_up: 'Used up',
  expired: 'Past its date',
};

function describeStorageLimit(name: string, limit: StorageLimit): string {
  if (limit.kind === 'room_temperature') {
    return `The ${name} label allows ${limit.dayCount} days in total out of the fridge, at up to 30\u00a0°C (86\u00a0°F).`;
  }
  const doseLimit = limit.maxDoseCount ? ` or after ${limit.maxDoseCount} doses` : '';
  return `The ${name} label says to discard it ${limit.dayCount} days after first use${doseLimit}.`;
}

/** `noun` is `shot` or `pill`. */
export const supplyText = {
  title: 'Supply',
  add: 'Add supply',
  containerNames,
  statusNames,
  describeStorageLimit,
  remaining: (count: number, noun: string) =>
    count === 0 ? `No ${noun}s left` : `${pluralize(count, noun)} left`,
  remainingOfTotal: (count: number, total: number) => `${count} of ${total} left`,
  runOut: (date: string) => `Refill needed by ${date}`,
  noRunOut: 'Log a dose to see when it runs out',
  refillSoon: 'Refill soon',
  useBy: {
    expiry: (date: string) => `Expiry date ${date}`,
    in_use_limit: (date: string) => `Opened, use by ${date}`,
  },
  expiredWarning: 'A supply is past its date and no longer counted. Ask your pharmacist about it.',
  listTitle: 'Your supplies',
  listHint:
    'Each dose you log comes from the oldest one. Used-up ones are cleared when you add another.',
  empty: {
    title: 'Never run out',
    message: 'Add your pens, vials or pills. Pennant counts them down and reminds you to refill.',
  },
  noMedication: {
    title: 'No medication yet',
    message: 'Add your medication first, then keep count of your pens, vials or pills here.',
  },
  form: {
    editTitle: 'Edit supply',
    container: 'Packaging',
    doseCountLabels,
    isOpened: 'Already started',
    isOpenedHint: 'Doses logged since then are subtracted',
    openedOn: 'First used',
    hasExpiry: 'Has an expiry date',
    expiresOn: 'Expires',
    refill: 'Refill reminder',
    refillHint: 'How long before you run out.',
    refillLead: (dayCount: number) => (dayCount === 0 ? 'Off' : pluralize(dayCount, 'day')),
    saved: 'Supply saved',
    deleted: 'Supply deleted',
  },
};
