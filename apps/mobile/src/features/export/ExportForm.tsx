import { dateInWords, plural } from '@planner/shared';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card, RowCard } from '@/components/Card';
import { ChipRadios } from '@/components/Chip';
import { Notice } from '@/components/Notice';
import { Row, SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Select } from '@/components/Select';
import { Text } from '@/components/Text';
import type { Sql } from '@/data/database';
import { useLiveQuery } from '@/data/useLiveQuery';
import { HOW_PDF_ARRIVES } from '@/device/pdf';
import { DateRangeFields, dateRangeSchema, useDateRangeForm } from '../archive/DateRangeFields';
import { LoadFailure } from '../archive/LoadFailure';
import type { DateRange } from '../archive/queries';
import { rangeInWords } from '../archive/rangeInWords';
import { childOption } from '../children/labels';
import { useChild, useChildren, type Child } from '../children/useChildren';
import { MEMORIES } from '../learning/doneActivities';
import { makePdf } from './makePdf';
import { datesOf, planExport, VOLUME_LIMITS, type Volume } from './volumes';

const contentsOf = ({ memories, photos }: Volume) =>
  `${plural(memories, 'memory', 'memories')}, ${plural(photos, 'photo')}`;

export function ExportForm({
  firstChild,
  firstRange,
}: {
  firstChild: Child;
  firstRange: DateRange;
}) {
  const children = useChildren();
  const [chosenId, setChosenId] = useState(firstChild.id);
  const child = useChild(chosenId) ?? firstChild;
  const [withOnlyMe, setWithOnlyMe] = useState(false);
  const { control, handleSubmit } = useDateRangeForm(firstRange);
  const { data: range } = dateRangeSchema.safeParse(useWatch({ control }));
  const { from, to } = range ?? {};
  const childId = child.id;
  const query = useCallback(
    (sql: Sql) => planExport(sql, { childId, from, to, withOnlyMe }),
    [childId, from, to, withOnlyMe],
  );
  const { data: plan, error } = useLiveQuery(MEMORIES, query);
  const volumes = (range && plan?.volumes) ?? [];

  const [chosenPlace, setChosenPlace] = useState(0);
  const place = chosenPlace < volumes.length ? chosenPlace : 0;
  const volume = volumes[place];
  const [progress, setProgress] = useState<string | null>(null);
  const making = useRef<AbortController>(null);
  useEffect(() => () => making.current?.abort(), []);

  const make = () =>
    handleSubmit(async (dates) => {
      if (!volume) return;
      making.current?.abort();
      making.current = new AbortController();
      await makePdf({
        child,
        scope: { childId, withOnlyMe, ...dates },
        volume,
        part: volumes.length > 1 ? `Part ${place + 1} of ${volumes.length}` : null,
        signal: making.current.signal,
        onProgress: (done, total) => setProgress(`Adding photos: ${done} of ${total}`),
      }).finally(() => setProgress(null));
    })();

  return (
    <Screen
      title="Export"
      subtitle="A free PDF to keep or print"
      footer={
        <Button
          label={
            progress ??
            (volumes.length > 1 ? `Make part ${place + 1}` : `Make a PDF for ${child.name}`)
          }
          disabled={Boolean(range) && volumes.length === 0}
          onPress={make}
        />
      }
    >
      {children.length > 1 && (
        <ChipRadios
          label="Child"
          options={children.map(childOption)}
          value={childId}
          onChange={setChosenId}
        />
      )}
      <Card>
        <DateRangeFields control={control} />
      </Card>
      {plan && plan.onlyMeCount > 0 && (
        <RowCard>
          <SwitchRow
            picture="🔒"
            title="Include “only me” memories"
            detail={`${plural(plan.onlyMeCount, 'is', 'are')} ${withOnlyMe ? 'included' : 'left out'}`}
            value={withOnlyMe}
            onChange={setWithOnlyMe}
          />
        </RowCard>
      )}
      {error && <LoadFailure />}
      {range && plan?.volumes.length === 0 && (
        <Notice
          picture="🗓️"
          tone="sun"
          text={`${child.name} has nothing to export in these dates.`}
        />
      )}
      {volumes.length > 1 && (
        <Select<number>
          label={`This comes in ${volumes.length} parts`}
          hint={`One PDF holds up to ${VOLUME_LIMITS.photos} photos and ${VOLUME_LIMITS.memories} memories. Make each part in turn.`}
          options={volumes.map((one, at) => ({
            value: at,
            label: `Part ${at + 1}: from ${dateInWords(datesOf(one).from)}`,
          }))}
          value={place}
          onChange={setChosenPlace}
        />
      )}
      {volume && (
        <RowCard>
          <Row
            picture="📖"
            title={contentsOf(volume)}
            detail={rangeInWords(datesOf(volume)) ?? ''}
          />
        </RowCard>
      )}
      <Text variant="small" colour="muted">
        {HOW_PDF_ARRIVES} Voice notes are listed in the PDF. To keep a recording or a full-size
        photo as a file, open its memory.
      </Text>
    </Screen>
  );
}
