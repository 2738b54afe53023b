import { lengthInWords } from '@planner/shared';
import { ActivityIndicator, View } from 'react-native';
import { IconButton } from '@/components/Button';
import { Inline, Stack } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useMediaUri } from '@/data/media';
import { usePlayback } from '@/device/usePlayback';
import { radius } from '@/theme/tokens';
import { themedStyles, usePalette } from '@/theme/useTheme';

/** The length comes from the memory, because a browser's recording doesn't state its own. */
function Controls({ uri, seconds }: { uri: string; seconds: number }) {
  const styles = useStyles();
  const playback = usePlayback(uri);
  const played = Math.min(playback.seconds, seconds);
  if (playback.failed) return <Text role="alert">This device can’t play that voice note.</Text>;
  return (
    <Inline wrap>
      <IconButton
        filled
        colour="plum"
        icon={playback.playing ? 'pause' : 'play'}
        label={playback.playing ? 'Pause' : 'Play voice note'}
        onPress={playback.playing ? playback.pause : playback.play}
      />
      <Stack style={styles.track}>
        <View style={[styles.played, { width: `${(100 * played) / (seconds || 1)}%` }]} />
      </Stack>
      <Text variant="label" style={styles.time}>
        {lengthInWords(played)} / {lengthInWords(seconds)}
      </Text>
    </Inline>
  );
}

export function VoicePlayer({ mediaKey, seconds }: { mediaKey: string; seconds: number }) {
  const { plum } = usePalette();
  const { uri, problem } = useMediaUri(mediaKey, 'voice', 'original');
  if (uri) return <Controls key={uri} uri={uri} seconds={seconds} />;
  if (problem) return <Text>{problem}</Text>;
  return <ActivityIndicator color={plum} aria-label="Loading the voice note" />;
}

const useStyles = themedStyles((palette) => ({
  track: {
    flexGrow: 1,
    flexBasis: 60,
    height: 8,
    borderRadius: radius.pill,
    backgroundColor: palette.card,
    overflow: 'hidden',
  },
  played: { height: '100%', backgroundColor: palette.plum },
  time: { fontVariant: ['tabular-nums'] },
}));
