import { Button } from '@/components/Button';
import { Empty } from '@/components/States';
import type { Filters } from './filters';

interface NoMatchesProps {
  filters: Filters;
  /** Given only when clearing the filters would find something. */
  onClear: (() => void) | null;
}

function adviceFor({ filters, onClear }: NoMatchesProps): string | undefined {
  if (filters.favourites) return 'Tap the heart on an activity to keep it here.';
  if (filters.mine) return 'Tap Create to write down a game of your own.';
  return onClear ? undefined : 'Or try another word, such as something you have at home.';
}

export function NoMatches(props: NoMatchesProps) {
  return (
    <Empty picture="🔍" title="No matches — loosen a filter" text={adviceFor(props)}>
      {props.onClear && (
        <Button compact kind="secondary" label="Clear all filters" onPress={props.onClear} />
      )}
    </Empty>
  );
}
