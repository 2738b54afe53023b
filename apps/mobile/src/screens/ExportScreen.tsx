import { useActiveChild, useChild } from '@/features/children/useChildren';
import { NoChildYet } from '@/features/children/WithChild';
import { ExportForm } from '@/features/export/ExportForm';
import { isMonth, lastDayOf } from '@/features/recaps/stage';

export function ExportScreen({
  route,
}: {
  route: { params?: { childId?: string; month?: string } };
}) {
  const { childId, month = '' } = route.params ?? {};
  const active = useActiveChild();
  const child = useChild(childId) ?? active;
  if (!child) return <NoChildYet title="Export" />;
  const range = isMonth(month)
    ? { from: `${month}-01`, to: lastDayOf(month) }
    : { from: null, to: null };
  return <ExportForm firstChild={child} firstRange={range} />;
}
