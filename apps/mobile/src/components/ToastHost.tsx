import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, shadow, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { Tappable } from './Tappable';
import { Text } from './Text';
import { attempt, type Toast } from './toast';

function ToastCard({ message: { message, type, action } }: { message: Toast }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: top + space.sm }]}>
      <View role="alert" style={[styles.toast, type === 'danger' && styles.danger]}>
        <Text variant="label" colour="onSolid" style={styles.message}>
          {message}
        </Text>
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
      </View>
    </View>
  );
}

export function ToastHost() {
  return <FlashMessage position="top" hideOnPress={false} MessageComponent={ToastCard as never} />;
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
  danger: { backgroundColor: palette.coral },
  message: { flex: 1, paddingVertical: space.sm },
  action: { minHeight: size.touch, paddingHorizontal: space.lg, justifyContent: 'center' },
  actionLabel: { textDecorationLine: 'underline' },
}));
