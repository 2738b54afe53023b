import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useEffect } from 'react';

export function usePlayback(uri: string) {
  const player = useAudioPlayer({ uri }, { updateInterval: 200 });
  const { playing, currentTime, didJustFinish, error } = useAudioPlayerStatus(player);

  useEffect(() => {
    if (!didJustFinish) return;
    player.pause();
    player.seekTo(0).catch(console.warn);
  }, [didJustFinish, player]);

  return {
    playing,
    seconds: currentTime,
    failed: Boolean(error),
    async play() {
      // Left in recording mode, an iPhone plays through the earpiece.
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      player.play();
    },
    pause: () => player.pause(),
  };
}
