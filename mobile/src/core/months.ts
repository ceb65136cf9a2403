import moment from 'moment';

import type { DateRange, IsoDate } from './dates';

const ISO_DATE_FORMAT = 'YYYY-MM-DD';

function toUtcMoment(date: IsoDate): moment.Moment {
  return moment.utc(Date.parse(date));
}

export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  return toUtcMoment(date).add(monthCount, 'months').format(ISO_DATE_FORMAT);
}

export function getMonthRange(date: IsoDate): DateRange {
  return {
    from: toUtcMoment(date).startOf('month').format(ISO_DATE_FORMAT),
    to: toUtcMoment(date).endOf('month').format(ISO_DATE_FORMAT),
  };
}
