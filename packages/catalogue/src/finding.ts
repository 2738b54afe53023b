/** One thing wrong with the catalogue. */
export interface Finding {
  file: string;
  /** The id of the activity or guide, or whatever else places the problem in its file. */
  subject: string;
  field?: string;
  /** What is wrong, and then the cure. */
  message: string;
  /** The other activities in a finding about several. */
  others?: string[];
}

/** What a rule says about one entry. */
export type Problem = Pick<Finding, 'field' | 'message'>;

export function findingLine({ file, subject, field, message }: Finding): string {
  return `${file}: ${subject}: ${field ? `${field} ` : ''}${message}`;
}

/** Bad input, as opposed to a bug: its message is printed with no stack. */
export class CatalogueError extends Error {
  constructor(summary: string, details: readonly string[] = []) {
    super([...details, summary].join('\n'));
  }
}
