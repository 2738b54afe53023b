import { Screen } from './Screen';
import { Empty } from './States';

/** For a link to something that isn't there. */
export function Missing({ what }: { what: string }) {
  return (
    <Screen>
      <Empty
        picture="🔍"
        title={`We can’t find that ${what}`}
        text="It may have been deleted. Go back to carry on."
      />
    </Screen>
  );
}
