/** Month names as pages write them, in Dutch or English, in full or cut short. */
const MONTHS = [
  'januari january jan',
  'februari february feb',
  'maart march mrt maa mar',
  'april apr',
  'mei may',
  'juni june jun',
  'juli july jul',
  'augustus august aug',
  'september sept sep',
  'oktober october okt oct',
  'november nov',
  'december dec',
].map((names) => names.split(' '));

/** A pattern that matches any of the names, in lower case. */
export const MONTH_NAME = `\\b(?:${MONTHS.flat().join('|')})\\b`;

/** @returns {number} 1 for January, and 0 for a word that is no month */
export const monthNumber = (name) => MONTHS.findIndex((names) => names.includes(name)) + 1;

/** @returns {number} the number of the first month name in `text`, or 0 if it has none */
export const findMonthNumber = (text) => monthNumber(text.toLowerCase().match(MONTH_NAME)?.[0]);
