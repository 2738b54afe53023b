import { monthOf } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useToday } from '@/components/useLocalTime';
import type { Sql } from '@/data/database';
import { useLiveQuery } from '@/data/useLiveQuery';
import { space } from '@/theme/tokens';
import type { Child } from '../children/useChildren';
import { MEMORIES } from '../learning/doneActivities';
import { monthAfter, monthName, stageInWords } from './stage';
import { firstMonthIn, seenRecaps } from './useRecap';

/** Announces last month's recap until it has been opened. */
export function NewRecap({ child }: { child: Child }) {
  const navigation = useNavigation();
  const today = useToday();
  const month = monthAfter(monthOf(today), -1);
  const childId = child.id;
  const query = useCallback(
    (sql: Sql) => firstMonthIn(sql, { childId, from: month, to: month }),
    [childId, month],
  );
  const hasMemories = useLiveQuery(MEMORIES, query).data === month;
  const seen = seenRecaps.useValue()[childId] === month;
  if (seen || !hasMemories) return null;
  return (
    <Card tone="plum" style={{ paddingVertical: space.xs }}>
      <Row
        picture="🎁"
        tone="plum"
        title={`${monthName(month)}’s recap is ready`}
        detail={stageInWords(child, month, today)}
        onPress={() => navigation.navigate('Recap', { childId, month })}
      />
    </Card>
  );
}
