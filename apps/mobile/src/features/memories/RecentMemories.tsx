import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { Section } from '@/components/Section';
import { MemoryCard } from './MemoryCard';
import { useMemories } from './useMemories';

const SHOWN = 3;

export function RecentMemories({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const filter = useMemo(() => ({ childId }), [childId]);
  const { list } = useMemories(filter, SHOWN);
  if (!list?.memories.length) return null;
  const onPress = () => navigation.navigate('Tabs', { screen: 'Memories' });
  return (
    <Section title="Recent memories" action={{ label: 'All memories', onPress }}>
      {list.memories.map((memory) => (
        <MemoryCard key={memory.id} memory={memory} compact />
      ))}
    </Section>
  );
}
