import {
  AGE_BANDS,
  AREA_NAMES,
  bandMonths,
  bandOf,
  choicesAgainst,
  playAge,
  type AgeBand,
  type LearningArea,
} from '@planner/shared';
import { useState } from 'react';
import { Card, RowCard } from '@/components/Card';
import { Picture } from '@/components/Picture';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { Select } from '@/components/Select';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { today } from '@/components/useLocalTime';
import { space } from '@/theme/tokens';
import { ActivityRow } from '../activities/ActivityLink';
import { ageRangeLabel, AREA_LOOKS } from '../activities/labels';
import { lookUp, type Library } from '../activities/useLibrary';
import { profileOf, useActiveChild } from '../children/useChildren';
import { creditLine } from './credit';

function bandLabel(band: AgeBand): string {
  const { from, to } = bandMonths(band);
  return from < 24 ? `${from} to ${to} months` : `${from / 12} years`;
}

const BAND_OPTIONS = AGE_BANDS.map((value) => ({ value, label: bandLabel(value) }));

export function AreaGuideView({ area, library }: { area: LearningArea; library: Library }) {
  const child = useActiveChild();
  const [band, setBand] = useState(() => bandOf(child ? playAge(child, today()) : 0));
  const guide = library.catalogue.guides.find((one) => one.area === area && one.band === band);
  const toTry = lookUp(library, guide?.activityIds ?? []).filter(
    (activity) => !child || choicesAgainst(activity, profileOf(child)).length === 0,
  );
  const { picture, tone } = AREA_LOOKS[area];

  return (
    <Screen title={AREA_NAMES[area].plain} subtitle={`In the EYFS: ${AREA_NAMES[area].official}`}>
      <Select<AgeBand>
        label="Age"
        hideLabel
        options={BAND_OPTIONS}
        value={band}
        onChange={setBand}
      />
      {guide && (
        <>
          <Card tone={tone}>
            <Inline>
              <Picture name={picture} size={40} />
              <Text variant="heading">What you might notice</Text>
            </Inline>
            <Text>{guide.notice}</Text>
          </Card>
          <Section title="Three everyday ways to help">
            <RowCard>
              {guide.ways.map((way) => (
                <Text key={way} style={{ paddingVertical: space.md }}>
                  {way}
                </Text>
              ))}
            </RowCard>
          </Section>
          {toTry.length > 0 && (
            <Section title="Activities to try">
              <RowCard>
                {toTry.map((activity) => (
                  <ActivityRow
                    key={activity.id}
                    activity={activity}
                    detail={`${activity.minutes} min · ${ageRangeLabel(activity)}`}
                  />
                ))}
              </RowCard>
            </Section>
          )}
          <Stack gap="sm">
            <Text variant="small" colour="muted" centred>
              Every child has their own pace. If anything is on your mind, your health visitor or GP
              will be glad to talk it over.
            </Text>
            <Text variant="small" colour="muted" centred>
              {creditLine(guide.credit)}
            </Text>
          </Stack>
        </>
      )}
    </Screen>
  );
}
