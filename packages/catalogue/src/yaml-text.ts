import { Document, isSeq, visit } from 'yaml';

const ONE_PER_LINE = new Set(['steps', 'ways']);

/** An entry as one item of a YAML list, laid out as contributors write them. */
export function entryYaml(entry: object): string {
  const document = new Document([entry], { aliasDuplicateObjects: false });
  visit(document, {
    Pair(_, { key, value }) {
      if (isSeq(value)) value.flow = !ONE_PER_LINE.has(String(key));
    },
  });
  return document.toString({ lineWidth: 0, flowCollectionPadding: false });
}
