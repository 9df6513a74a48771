import {format} from 'date-fns/format';

import {parseIsoDate} from '@/utils/dates';

/** For example "5 Jan". */
export function formatAxisDate(isoDate: string): string {
  return format(parseIsoDate(isoDate), 'd MMM');
}
