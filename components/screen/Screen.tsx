import type { ServiceType } from '@asara/contract/rules/minyan';
import { use, useState, type ReactNode } from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Sky } from '@/components/brand/Sky';
import { CommunityChips } from '@/components/communities/CommunityChips';
import { size, space } from '@/constants/theme';
import { useRuntime } from '@/contexts/RuntimeContext';
import { TabBarCoverContext } from '@/contexts/TabBarContext';
import { useTheme } from '@/contexts/ThemeContext';
import { ConnectionBanner } from './ConnectionBanner';
import { LargeTitle } from './LargeTitle';
import { TopBar, type TopBarProps } from './TopBar';

const FOLD_AFTER = 40;

interface ScreenProps<Item> extends Omit<TopBarProps, 'foldedTitle'> {
  title?: string;
  subtitle?: string;
  titleAction?: ReactNode;
  /** Heads a screen that shows the active community. */
  withChips?: boolean;
  sky?: ServiceType;
  /** The offline banner's words. False leaves the banner out. */
  offlineMessage?: string | false;
  /** Pulling down refreshes. */
  refreshable?: boolean;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  /** A long list after the children, drawn as it scrolls. A new `identity` starts it from the top. */
  list?: Pick<
    FlatListProps<Item>,
    'data' | 'renderItem' | 'keyExtractor' | 'initialNumToRender' | 'onEndReached'
  > & { identity?: string };
  children?: ReactNode;
}

/** The frame of every screen: insets, bar, large title, banner, scrolling and keyboard. */
export const Screen = <Item,>({
  title,
  subtitle,
  titleAction,
  withChips,
  sky,
  offlineMessage,
  refreshable,
  footer,
  list,
  children,
  ...bar
}: ScreenProps<Item>) => {
  const { colors } = useTheme();
  const { refresh } = useRuntime();
  const insets = useSafeAreaInsets();
  const bottomInset = insets.bottom + use(TabBarCoverContext);
  const bottomPadding = bottomInset + space.lg;
  const [isFolded, setIsFolded] = useState(false);
  const [isPulled, setIsPulled] = useState(false);
  const hasHead = bar.leave !== undefined || withChips;

  const pull = () => {
    setIsPulled(true);
    void refresh().finally(() => setIsPulled(false));
  };
  const scrolling: ScrollViewProps = {
    contentContainerStyle: [
      styles.column,
      styles.content,
      {
        paddingTop: hasHead ? space.xs : space.gutter,
        paddingBottom: footer ? space.lg : bottomPadding,
      },
    ],
    keyboardShouldPersistTaps: 'handled',
    // Lets a hardware keyboard scroll a screen that holds no button.
    tabIndex: 0,
    scrollEventThrottle: 32,
    onScroll: ({ nativeEvent }) => setIsFolded(nativeEvent.contentOffset.y > FOLD_AFTER),
    refreshControl: refreshable ? (
      <RefreshControl
        refreshing={isPulled}
        onRefresh={pull}
        tintColor={colors.blue}
        colors={[colors.blue]}
        progressBackgroundColor={colors.card}
      />
    ) : undefined,
  };
  const content = (
    <>
      {offlineMessage !== false && <ConnectionBanner offlineMessage={offlineMessage} />}
      {!!title && <LargeTitle title={title} subtitle={subtitle} action={titleAction} />}
      {children}
    </>
  );
  const edge = { borderColor: isFolded ? colors.openSeat : 'transparent' };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the bottom inset, so the footer needs no padding for it.
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={[styles.screen, { backgroundColor: colors.page }]}
    >
      {sky && <Sky prayer={sky} />}
      <View style={[styles.head, { paddingTop: insets.top }, hasHead && edge]}>
        {bar.leave && <TopBar {...bar} foldedTitle={isFolded ? title : undefined} />}
        {withChips && <CommunityChips />}
      </View>
      {list ? (
        <FlatList
          key={list.identity}
          {...scrolling}
          {...list}
          windowSize={5}
          maxToRenderPerBatch={3}
          ListHeaderComponent={<View style={styles.stack}>{content}</View>}
        />
      ) : (
        <ScrollView {...scrolling}>{content}</ScrollView>
      )}
      {!hasHead && isFolded && !!title && (
        <View
          style={[
            styles.head,
            styles.floating,
            edge,
            { paddingTop: insets.top, backgroundColor: colors.page },
          ]}
        >
          <TopBar foldedTitle={title} />
        </View>
      )}
      {footer && (
        <View style={[styles.column, styles.footer, { paddingBottom: bottomPadding }]}>
          {footer}
        </View>
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  head: { borderBottomWidth: 1, borderColor: 'transparent' },
  floating: { position: 'absolute', top: 0, left: 0, right: 0 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: space.gutter,
  },
  content: { flexGrow: 1, gap: space.md },
  stack: { gap: space.md },
  footer: { gap: space.sm, paddingTop: space.sm },
});
