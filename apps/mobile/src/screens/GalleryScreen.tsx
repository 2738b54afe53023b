import { useState } from 'react';
import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { RowCard } from '@/components/Card';
import { ChipChecks } from '@/components/Chip';
import { DateField } from '@/components/DateField';
import { confirm } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { Row, SwitchRow } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Inline } from '@/components/Stack';
import { Empty } from '@/components/States';
import { Text } from '@/components/Text';
import { showToast } from '@/components/toast';
import { TONES, typeScale, type Tone } from '@/theme/tokens';

/** The kit on one page. Only development builds have it. */
export function GalleryScreen() {
  const [date, setDate] = useState('');
  const [tones, setTones] = useState<Tone[]>(['sky']);
  const [on, setOn] = useState(true);
  return (
    <Screen title="Gallery">
      {(Object.keys(typeScale) as (keyof typeof typeScale)[]).map((variant) => (
        <Text key={variant} variant={variant}>
          {variant}
        </Text>
      ))}
      {(['hero', 'primary', 'secondary', 'danger', 'quiet'] as const).map((kind) => (
        <Button key={kind} kind={kind} label={kind} onPress={() => showToast(kind)} />
      ))}
      <Inline wrap>
        {TONES.map((tone) => (
          <Badge key={tone} tone={tone} label={tone} />
        ))}
      </Inline>
      <ChipChecks
        label="Tones"
        options={TONES.map((value) => ({ value, label: value }))}
        value={tones}
        onChange={setTones}
      />
      {tones.map((tone) => (
        <Notice key={tone} tone={tone} picture="🪁" title="Notice" text={tone} />
      ))}
      <DateField label="Date" value={date} onChangeText={setDate} />
      <RowCard>
        <Row
          picture="💬"
          title="Row"
          detail="Opens a dialog"
          onPress={() => confirm({ title: 'Dialog', text: 'It asks first.', action: 'Go on' })}
        />
        <SwitchRow picture="💡" title="Switch row" value={on} onChange={setOn} />
      </RowCard>
      <Empty picture="🧺" title="Empty" text="It says what to do next." />
    </Screen>
  );
}
