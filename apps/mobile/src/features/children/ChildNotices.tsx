import { isOverRange, listInWords, monthsAfter } from '@planner/shared';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { useToday } from '@/components/useLocalTime';
import { store } from '@/data/store';
import type { Child } from './useChildren';

/** What the Dashboard has to say about a child's own details. Usually that is nothing. */
export function ChildNotices({ child }: { child: Child }) {
  const today = useToday();
  const { name, notYet } = child;
  const askAgainOn = monthsAfter(child.notYetConfirmedOn ?? child.createdAt.slice(0, 10), 1);
  return (
    <>
      {isOverRange(child.birthDate, today) && (
        <Notice
          picture="🎂"
          tone="sun"
          title="Over range"
          text={`${name} has outgrown our 0 to 5 range, so ideas come from the oldest set. The journal carries on as ever.`}
        />
      )}
      {notYet.length > 0 && today >= askAgainOn && (
        <Notice
          picture="🌱"
          tone="leaf"
          title="Still the right ideas?"
          text={`We’ve been leaving out ideas that need ${listInWords(notYet, 'or')}. There’s no hurry: change it only if it suits ${name}.`}
        >
          <Button
            compact
            label="Keep as it is"
            onPress={() => store.edit('children', child, { notYetConfirmedOn: today })}
          />
          {notYet.map((skill) => (
            <Button
              key={skill}
              compact
              kind="quiet"
              label={`Include ${skill}`}
              onPress={() =>
                store.edit('children', child, { notYet: notYet.filter((other) => other !== skill) })
              }
            />
          ))}
        </Notice>
      )}
    </>
  );
}
