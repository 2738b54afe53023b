import { useNavigation } from '@react-navigation/native';
import { Section } from '@/components/Section';
import { MemoryCard } from './MemoryCard';
import { useMemories } from './useMemories';

export function RecentMemories({ childId }: { childId: string }) {
  const navigation = useNavigation();
  const { data } = useMemories(childId, 3);
  if (!data?.length) return null;
  const onPress = () => navigation.navigate('Tabs', { screen: 'Memories' });
  return (
    <Section title="Recent memories" action={{ label: 'All memories', onPress }}>
      {data.map((memory) => (
        <MemoryCard key={memory.id} memory={memory} />
      ))}
    </Section>
  );
}
