import { plural } from '@planner/shared';
import { useNavigation } from '@react-navigation/native';
import { RowCard } from '@/components/Card';
import { PermissionNotice } from '@/components/Notice';
import { Row, SwitchRow } from '@/components/Row';
import { Section } from '@/components/Section';
import { useActiveChild } from '../children/useChildren';
import { hemisphere } from './conditions';
import { LOCATION_DENIED } from './LocationNotice';
import { setSeasonsFromLocation, useLocationAccess } from './useLocationAccess';

const ACCESS_DETAILS = {
  granted: 'Allowed · tap to check the hemisphere',
  denied: 'Not allowed',
  unasked: 'Tap to set the hemisphere from where you are',
};

export function IdeasSettings() {
  const navigation = useNavigation();
  const child = useActiveChild();
  const access = useLocationAccess();
  const isSouth = hemisphere.useValue() === 'south';
  return (
    <Section title="Ideas">
      <RowCard>
        <SwitchRow
          picture="🌍"
          tone="leaf"
          title="Southern hemisphere"
          detail={isSouth ? 'On: December is summer' : 'Off: December is winter'}
          value={isSouth}
          onChange={(south) => hemisphere.set(south ? 'south' : 'north')}
        />
        <Row
          picture="📍"
          tone="coral"
          title="Location"
          detail={ACCESS_DETAILS[access ?? 'unasked']}
          onPress={setSeasonsFromLocation}
        />
        {child && (
          <Row
            picture="🙈"
            tone="sun"
            title="Hidden ideas"
            detail={`${plural(child.hiddenIds.length, 'idea')} for ${child.name}`}
            onPress={() => navigation.navigate('HiddenIdeas')}
          />
        )}
        <Row
          picture="🌱"
          tone="leaf"
          title="How children learn"
          onPress={() => navigation.navigate('HowChildrenLearn')}
        />
        <Row
          picture="📖"
          tone="plum"
          title="About these activities"
          onPress={() => navigation.navigate('About')}
        />
      </RowCard>
      {access === 'denied' && <PermissionNotice {...LOCATION_DENIED} />}
    </Section>
  );
}
