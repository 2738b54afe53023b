import { isDeepStrictEqual } from 'node:util';
import { Document, isMap, isSeq, parseDocument, visit } from 'yaml';

type Entry = Record<string, unknown>;

const ONE_PER_LINE = new Set(['steps', 'ways']);
const LAYOUT = { lineWidth: 0, flowCollectionPadding: false };

function laidOut(entry: Entry) {
  const document = new Document([entry], { aliasDuplicateObjects: false });
  visit(document, {
    Pair(_, { key, value }) {
      if (isSeq(value)) value.flow = !ONE_PER_LINE.has(String(key));
    },
  });
  return document;
}

/** An entry as one item of a YAML list, laid out as contributors write them. */
export const entryYaml = (entry: Entry) => laidOut(entry).toString(LAYOUT);

/** One list item's text with new values. Its comments and its other fields' quoting stay. */
export function revisedYaml(itemText: string, entry: Entry): string {
  const document = parseDocument(itemText);
  const [old] = document.toJS() as [Entry];
  const fresh = laidOut(entry);
  for (const field of Object.keys({ ...old, ...entry })) {
    if (entry[field] === undefined) document.deleteIn([0, field]);
    else if (!isDeepStrictEqual(old[field], entry[field])) {
      document.setIn([0, field], fresh.getIn([0, field], true));
    }
  }
  return document.toString(LAYOUT);
}

/** Replaces each item of a YAML list by what `revise` returns, and leaves every other byte alone. */
export function mapListItems(text: string, revise: (itemText: string, place: number) => string) {
  const { contents } = parseDocument(text);
  const items = isSeq(contents) ? contents.items.filter((item) => isMap(item)) : [];
  let result = '';
  let copiedTo = 0;
  items.forEach(({ range: [firstField, end] }, place) => {
    const start = text.lastIndexOf('-', firstField);
    result += text.slice(copiedTo, start) + revise(text.slice(start, end), place);
    copiedTo = end;
  });
  return result + text.slice(copiedTo);
}
