import { formatDate, formatDateWithYear, getIndiaDate, type PlainDate } from '@shuttle-adda/domain';

/** `Sat 16 Jan` in the current year, and `16 Jan 2028` in another, so that a wrong year shows. */
export function formatDateValue(date: PlainDate): string {
  const isCurrentYear = date.slice(0, 4) === getIndiaDate(new Date()).slice(0, 4);
  return isCurrentYear ? formatDate(date) : formatDateWithYear(date);
}
