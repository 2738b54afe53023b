import { AVATARS, capitalise, type Avatar } from '@planner/shared';
import { Shelf } from '@/components/Chip';
import { PictureTile } from '@/components/Picture';
import { Inline } from '@/components/Stack';
import { Tappable } from '@/components/Tappable';
import { useLargeText } from '@/components/useLargeText';
import { radius } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { AVATAR_PICTURES } from './labels';

export function AvatarPicker({
  value,
  onChange,
}: {
  value: Avatar;
  onChange(avatar: Avatar): void;
}) {
  const styles = useStyles();
  return (
    <Shelf>
      <Inline wrap={useLargeText()} gap="xs" role="radiogroup" aria-label="Animal">
        {AVATARS.map((avatar) => (
          <Tappable
            key={avatar}
            role="radio"
            aria-label={capitalise(avatar)}
            aria-checked={avatar === value}
            onPress={() => onChange(avatar)}
            style={[styles.ring, avatar === value && styles.chosen]}
          >
            <PictureTile
              name={AVATAR_PICTURES[avatar]}
              size={50}
              tone={avatar === value ? 'sky' : 'sun'}
              round
            />
          </Tappable>
        ))}
      </Inline>
    </Shelf>
  );
}

const useStyles = themedStyles((palette) => ({
  ring: { padding: 2, borderWidth: 3, borderColor: 'transparent', borderRadius: radius.pill },
  chosen: { borderColor: palette.sky },
}));
