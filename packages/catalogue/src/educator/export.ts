import { AGE_BANDS, bandOf, LEARNING_AREAS, type AgeBand } from '@planner/shared';
import { valuesOf, type Source } from '../load';
import { idOf, type Signable, type WrittenActivity, type WrittenGuide } from '../schema';
import { ACTIVITY_LAYOUT, GUIDE_LAYOUT, rowCode, type Layout } from '../sheets/columns';
import type { Table } from '../sheets/write-sheets';
import { creditFrom, creditLine, standingSignOffs } from '../sign-offs';

const bandPlace = ({ minAgeMonths }: WrittenActivity) => AGE_BANDS.indexOf(bandOf(minAgeMonths));

/** The first hour of a review should go where a mistake would do most harm. */
const byRisk = (a: WrittenActivity, b: WrittenActivity) =>
  Number(a.withdrawn ?? false) - Number(b.withdrawn ?? false) ||
  bandPlace(a) - bandPlace(b) ||
  b.hazards.length - a.hazards.length ||
  a.minAgeMonths - b.minAgeMonths;

const byAgeAndArea = (a: WrittenGuide, b: WrittenGuide) =>
  AGE_BANDS.indexOf(a.band) - AGE_BANDS.indexOf(b.band) ||
  LEARNING_AREAS.indexOf(a.area) - LEARNING_AREAS.indexOf(b.area);

export function exportTables(source: Source, bands: readonly AgeBand[] = AGE_BANDS) {
  const standing = standingSignOffs(valuesOf(source.signOffs));
  // The verdict is always left empty: a filled one would be signed by whoever imported the sheet.
  const row = (layout: Layout, entry: Signable) => {
    const credit = creditFrom(standing(entry));
    const status = 'withdrawn' in entry ? 'Withdrawn' : credit && creditLine(credit);
    return { ...entry, id: idOf(entry), status, rowCode: rowCode(layout, entry) };
  };
  const activities: Table = {
    layout: ACTIVITY_LAYOUT,
    rows: valuesOf(source.activities)
      .filter(({ minAgeMonths }) => bands.includes(bandOf(minAgeMonths)))
      .sort(byRisk)
      .map((activity) => row(ACTIVITY_LAYOUT, activity)),
  };
  const guides: Table = {
    layout: GUIDE_LAYOUT,
    rows: valuesOf(source.guides)
      .filter(({ band }) => bands.includes(band))
      .sort(byAgeAndArea)
      .map((guide) => row(GUIDE_LAYOUT, guide)),
  };
  return { activities, guides };
}
