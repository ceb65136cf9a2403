import { addDays, type IsoDate } from '@/core/dates';

/** Invented values in Shotsy's layout: 3 shots, 2 weights, 2 other metrics and 2 side effects. */
export const SHOTSY_CSV = [
  'Date,Shot,Time,Site,Shot Notes,Pain Level,Recorded Weight (lbs),Calories,Protein,Water,Day Notes,Nausea,Heartburn,Fatigue',
  '"2026-06-04","Wegovy® 0.25 mg","07:45","Stomach - Lower Right","cold pen, fine","2","204.60","","","","",,,',
  '"2026-06-05","","","","","","","1850","92","","",5,0,1',
  '"2026-06-11","Wegovy® 0.25 mg","21:10","Stomach - Upper Mid","","0","","","","","",,,',
  '"2026-06-18","Wegovy® 0.5 mg","12:20","Left Arm","","4","201.00","","","","",,,',
].join('\n');

/** Invented values that leave both the unit and the order of day and month ambiguous. */
export const AMBIGUOUS_WEIGHTS_CSV = 'Date,Weight\n02/06/2026,190.4\n09/06/2026,188.2\n';

const GENERATED_HEADER =
  'Date,Shot,Time,Site,Pain Level,Recorded Weight (kg),Protein,Nausea,Day Notes';

/** One row a day up to `lastDate`: a weight and protein daily, a shot and nausea weekly. */
export function generateShotsyCsv(rowCount: number, lastDate: IsoDate): string {
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const date = addDays(lastDate, index + 1 - rowCount);
    const shot = index % 7 === 0 ? 'Zepbound® 5.0 mg,08:15,Right Thigh,1' : ',,,';
    const nausea = index % 7 === 1 ? '4' : '';
    return `${date},${shot},${90 + (index % 40) / 10},${60 + (index % 50)},${nausea},`;
  });
  return [GENERATED_HEADER, ...rows].join('\n');
}
