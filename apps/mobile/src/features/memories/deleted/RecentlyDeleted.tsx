import { DAYS_UNTIL_PURGE, plural } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/Card';
import { Row } from '@/components/Row';
import type { Sql } from '@/data/database';
import { useLiveQuery } from '@/data/useLiveQuery';
import { listDeleted } from './listDeleted';

const TOPICS = ['children', 'memories'] as const;
const query = (sql: Sql) => listDeleted(sql, Date.now());

export const useDeleted = () => useLiveQuery(TOPICS, query);

export function RecentlyDeleted() {
  const navigation = useNavigation();
  const count = useDeleted().data?.length;
  return (
    <RowCard>
      <Row
        picture="🗑️"
        title="Recently deleted"
        detail={count ? plural(count, 'item') : `Kept for ${DAYS_UNTIL_PURGE} days`}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </RowCard>
  );
}
