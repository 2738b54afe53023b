import { HAZARD_DETAILS, HAZARDS } from '@planner/shared';

/** The first sheet of an export, as pairs of heading and text. */
export const INSTRUCTIONS: [string, string][] = [
  [
    'Thank you',
    'Each row of the Activities sheet is one play idea, and each row of the Guides sheet is a short note for carers. They were written with AI. The app names you only on the rows that you sign here.',
  ],
  [
    'Where to start',
    'At the top. The youngest ages come first, and within each age band those with the most hazards. Do as many rows as you like: the rest stay as they are.',
  ],
  [
    'What to ask',
    'Is it safe at its youngest age? Can that child do it? Do the steps work with only what is listed? Are the minutes honest? Are the areas and goals earned? Would a carer want to do it?',
  ],
  [
    'Verdict: approved',
    'You stand behind the row, with any corrections that you have typed. The app shows "Reviewed by" with your name and qualification.',
  ],
  [
    'Verdict: rewritten',
    'You have put it in your own words. The app shows "Written by" with your name and qualification.',
  ],
  [
    'Verdict: withdrawn',
    'The activity should no longer be offered. Families who have already saved it can still open it. To bring one back, approve it. Guides cannot be withdrawn.',
  ],
  [
    'No verdict',
    'Your changes are taken, but nobody is named on that row. Deleting a row changes nothing.',
  ],
  [
    'A new activity',
    'Fill in an empty row at the bottom, and leave ID and Row code empty. For Picture, copy an emoji from another row. The app shows "Written by" with your name.',
  ],
  [
    'Lists',
    'Put each step and each material on its own line (Alt+Enter in Excel, Ctrl+Enter in LibreOffice and Google Sheets). Write three to six steps. Separate several hazards, areas or other choices with semicolons. The first area and the first interest are the main ones. The Choices sheet lists every choice.',
  ],
  [
    'Leave alone',
    'The headings and the grey columns. You can sort, filter, move columns and add a column for your own notes, which is not imported.',
  ],
  [
    'If the text changes later',
    'Your name comes off that row, because you signed only the words that you saw.',
  ],
  [
    'Hazards',
    'For each hazard that an activity lists, the app shows the standard warning below. Safety note adds only what is particular to that activity. The ages are for touching or eating: looking is fine from birth.',
  ],
  ...HAZARDS.map((hazard): [string, string] => {
    const { fromMonth, warning } = HAZARD_DETAILS[hazard];
    return [
      `${hazard.replace('-', ' ')} (from ${fromMonth ? `${fromMonth} months` : 'birth'})`,
      warning,
    ];
  }),
];
