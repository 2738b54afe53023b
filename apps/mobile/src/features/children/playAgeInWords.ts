import {
  ageInWords,
  monthsInWords,
  playAge,
  usesCorrectedAge,
  type BirthDates,
} from '@planner/shared';

/** "14 months", or "12 months, corrected" while ideas follow the due date. */
export function playAgeInWords(child: BirthDates, onDate: string): string {
  return usesCorrectedAge(child, onDate)
    ? `${monthsInWords(playAge(child, onDate))}, corrected`
    : ageInWords(child.birthDate, onDate);
}
