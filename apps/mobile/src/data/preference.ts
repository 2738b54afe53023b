import { keepValue } from './keptValues';
import { useMirror } from './mirror';
import { currentSession } from './session';

/** A value that one account keeps on this phone alone. `set` shows at once and resolves when saved. */
export function definePreference<Value>(key: string, fallback: Value) {
  const pick = ({ values }: { values: Record<string, unknown> }) =>
    (values[key] ?? fallback) as Value;
  return {
    useValue: () => useMirror(pick),
    get: () => pick(useMirror.getState()),
    set: async (value: Value) => keepValue(currentSession(), key, value),
  };
}
