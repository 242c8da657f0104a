const LETTER_PAPER = ['US', 'CA', 'MX', 'CL', 'CO', 'CR', 'GT', 'PH', 'PR', 'VE'];
const SUNDAY_FIRST = ['US', 'CA', 'MX', 'BR', 'CO', 'PE', 'JP', 'KR', 'TW', 'HK', 'IN', 'PH', 'IL', 'ZA'];

/** In points. */
export function paperIn(country: string): { width: number; height: number } {
  return LETTER_PAPER.includes(country) ? { width: 612, height: 792 } : { width: 595, height: 842 };
}

/** 0 is Sunday and 1 is Monday. */
export function firstWeekdayIn(country: string): number {
  return SUNDAY_FIRST.includes(country) ? 0 : 1;
}
