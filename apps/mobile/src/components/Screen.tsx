import { NavigationContext } from '@react-navigation/native';
import { useContext, type ReactNode, type Ref } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  View,
  type FlatListProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/useTheme';
import { IconButton } from './Button';
import { Inline, Stack } from './Stack';
import { Text } from './Text';
import { useLargeText } from './useLargeText';

interface FrameProps {
  title?: string;
  subtitle?: string;
  /** Icon buttons, for the top right. */
  actions?: ReactNode;
  /** The main action. It stays low, within reach of a thumb. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** Whether this screen sits on another in the stack. A tab never does. */
function useGoBack(): (() => void) | null {
  const navigation = useContext(NavigationContext);
  const stacked = navigation?.getState().type === 'stack' && navigation.canGoBack();
  return stacked ? () => navigation.goBack() : null;
}

type BodyProps = Omit<FrameProps, 'children'> & {
  /** Given the part of the header that scrolls with the body, if any does. */
  body(heading: ReactNode): ReactNode;
};

function Frame({ title, subtitle, actions, footer, body }: BodyProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const inTabs = useContext(NavigationContext)?.getState().type === 'tab';
  const paddingBottom = inTabs ? 0 : insets.bottom;
  // Large titles would leave a small phone no room, so they scroll away. Back stays put.
  const scrollsAway = useLargeText();
  const titles = (title || subtitle) && (
    <Stack grow={!scrollsAway} style={styles.titles}>
      {title ? (
        <Text variant={goBack ? 'heading' : 'title'} aria-level={1}>
          {title}
        </Text>
      ) : null}
      {subtitle ? (
        <Text variant="small" colour="muted">
          {subtitle}
        </Text>
      ) : null}
    </Stack>
  );
  const hasBar = goBack || (!scrollsAway && (titles || actions));
  const heading = scrollsAway && (titles || (!goBack && actions)) && (
    <Inline wrap style={styles.heading}>
      {titles}
      {!goBack && actions}
    </Inline>
  );
  return (
    <KeyboardAvoidingView
      behavior={Platform.OS === 'web' ? undefined : 'padding'}
      style={styles.ground}
    >
      <View style={[styles.column, { paddingTop: insets.top, paddingBottom }]}>
        {hasBar ? (
          <View style={styles.header}>
            {goBack && <IconButton icon="back" label="Back" onPress={goBack} />}
            {(!scrollsAway && titles) || <Stack grow />}
            {actions}
          </View>
        ) : null}
        {body(heading || null)}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function Screen({
  children,
  scrollRef,
  ...frame
}: FrameProps & { scrollRef?: Ref<ScrollView> }) {
  const styles = useStyles();
  return (
    <Frame
      {...frame}
      body={(heading) => (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
          tabIndex={0}
        >
          {heading}
          {children}
        </ScrollView>
      )}
    />
  );
}

// FlatList's types leave this prop out. Without it, every row is redrawn whenever the header is.
const SPARE_UNCHANGED_ROWS = { strictMode: true };

/** A screen whose body is a virtualised list. `children` scroll with it, above the first item. */
export function ListScreen<Item>({
  children,
  list,
  ...frame
}: FrameProps & { list: FlatListProps<Item> }) {
  const styles = useStyles();
  return (
    <Frame
      {...frame}
      body={(heading) => (
        <FlatList
          keyboardShouldPersistTaps="handled"
          initialNumToRender={8}
          windowSize={5}
          {...SPARE_UNCHANGED_ROWS}
          contentContainerStyle={[styles.content, styles.list]}
          ListHeaderComponent={
            <Stack>
              {heading}
              {children}
            </Stack>
          }
          {...list}
        />
      )}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  ground: { flex: 1, backgroundColor: palette.ground },
  column: { flex: 1, width: '100%', maxWidth: size.column, alignSelf: 'center' },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingTop: space.lg,
    paddingBottom: space.sm,
  },
  heading: { justifyContent: 'space-between' },
  titles: { gap: 0, flexShrink: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.gutter,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
  list: { gap: space.md },
  footer: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.md },
}));
