import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { attempt, type Toast } from './toast';

// Below a screen's bar, so that a tap meant for Back or Export can't land on OK or Undo.
const BAR_HEIGHT = space.lg + size.touch + space.sm;

function ToastCard({ message: { message, type, action } }: { message: Toast }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isPassing = !action && type !== 'danger';
  return (
    <View style={[styles.frame, { paddingTop: top + BAR_HEIGHT }]}>
      <View
        role="alert"
        style={[styles.toast, type === 'danger' && styles.danger, isPassing && styles.passing]}
      >
        <Text variant="label" colour="onSolid" style={styles.message}>
          {message}
        </Text>
        {!isPassing && (
          <Tappable
            style={styles.action}
            onPress={() => {
              hideMessage();
              if (action) void attempt(action.run);
            }}
          >
            <Text variant="label" colour="onSolid" style={styles.actionLabel}>
              {action?.label ?? 'OK'}
            </Text>
          </Tappable>
        )}
      </View>
    </View>
  );
}

/** Not animated: the library drops a message that arrives while the last one is sliding out. */
export function ToastHost() {
  return (
    <FlashMessage
      position="top"
      animated={false}
      hideOnPress={false}
      MessageComponent={ToastCard as never}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  frame: { paddingHorizontal: space.md, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.column,
    paddingLeft: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.tile,
    backgroundColor: palette.ink,
    boxShadow: shadow.raised,
  },
  passing: { paddingRight: space.lg, pointerEvents: 'none' },
  danger: { backgroundColor: palette.coral },
  message: { flex: 1, paddingVertical: space.sm },
  action: { minHeight: size.touch, paddingHorizontal: space.lg, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
