import {useRoute} from '@react-navigation/native';
import {useRef, useState, type ReactNode} from 'react';
import {
  FlatList,
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  StatusBar,
  StyleSheet,
  View,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Backdrop} from '../../components/Backdrop';
import {DialogInsetContext} from '../../components/Dialog';
import {Header} from '../../components/Header';
import {selectRole} from '../../core/protection';
import {useAppSelector} from '../../hooks/useStore';
import {useAppNavigation} from '../../navigation/routes';
import {COLORS, SPACING, type GradientName} from '../../theme';
import {AlertBar} from './AlertBar';

interface ScreenOptions {
  title: string;
  gradient?: GradientName;
  /** White content above the cards. The backdrop stays dark behind it. */
  hero?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  /** Enables pull to refresh. */
  refresh?: [onRefresh: () => void, isRefreshing: boolean];
}

interface FrameProps extends ScreenOptions {
  renderBody: (scrollProps: ScrollViewProps, hero: ReactNode) => ReactNode;
}

function Frame({
  title,
  gradient = 'standard',
  hero,
  footer,
  refresh,
  renderBody,
}: FrameProps): ReactNode {
  const [onRefresh, isRefreshing = false] = refresh ?? [];
  const navigation = useAppNavigation();
  const isHome = useRoute().name === 'Home';
  const isGuardian = useAppSelector(selectRole) === 'guardian';
  const {bottom, left, right} = useSafeAreaInsets();
  const headerRef = useRef<View>(null);
  const [headerBottom, setHeaderBottom] = useState(0);
  const [heroHeight, setHeroHeight] = useState(0);
  const sideInsets = {marginLeft: left, marginRight: right};
  const bottomInset = {paddingBottom: bottom + SPACING.md};

  function measureHeader(): void {
    headerRef.current?.measure((_x, _y, _width, height, _pageX, pageY) =>
      setHeaderBottom(pageY + height),
    );
  }

  const scrollProps: ScrollViewProps = {
    keyboardShouldPersistTaps: 'handled',
    style: [styles.body, sideInsets],
    contentContainerStyle: [styles.content, !footer && bottomInset],
    refreshControl: onRefresh && (
      <RefreshControl
        onRefresh={onRefresh}
        refreshing={isRefreshing}
        tintColor={COLORS.white}
        colors={[COLORS.primary]}
      />
    ),
  };
  const measuredHero = hero && (
    <View
      style={styles.hero}
      onLayout={event => setHeroHeight(event.nativeEvent.layout.height)}>
      {hero}
    </View>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <StatusBar barStyle="light-content" />
      <Backdrop gradient={gradient} darkHeight={headerBottom + heroHeight} />
      <View ref={headerRef} onLayout={measureHeader}>
        <Header
          title={title}
          onBack={isHome ? undefined : () => navigation.goBack()}
        />
        {isGuardian && <AlertBar />}
      </View>
      <DialogInsetContext value={headerBottom}>
        {renderBody(scrollProps, measuredHero)}
      </DialogInsetContext>
      {footer && (
        <View style={[styles.footer, sideInsets, bottomInset]}>{footer}</View>
      )}
    </KeyboardAvoidingView>
  );
}

export function Screen({
  children,
  ...options
}: ScreenOptions & {children: ReactNode}): ReactNode {
  return (
    <Frame
      {...options}
      renderBody={(scrollProps, hero) => (
        <ScrollView {...scrollProps}>
          <View style={styles.stack}>
            {hero}
            {children}
          </View>
        </ScrollView>
      )}
    />
  );
}

interface ListScreenProps<Item> extends ScreenOptions {
  items: Item[];
  renderItem: FlatListProps<Item>['renderItem'];
  onEndReached?: () => void;
  listHeader: ReactNode;
  listFooter: ReactNode;
}

/** A Screen whose body is a virtualized list. */
export function ListScreen<Item extends {id: string}>({
  items,
  renderItem,
  onEndReached,
  listHeader,
  listFooter,
  ...options
}: ListScreenProps<Item>): ReactNode {
  return (
    <Frame
      {...options}
      renderBody={(scrollProps, hero) => (
        <FlatList
          {...scrollProps}
          data={items}
          renderItem={renderItem}
          onEndReached={onEndReached}
          ListHeaderComponent={
            <View style={styles.stack}>
              {hero}
              {listHeader}
            </View>
          }
          ListFooterComponent={<View style={styles.stack}>{listFooter}</View>}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: COLORS.background},
  body: {flex: 1},
  content: {padding: SPACING.md},
  stack: {gap: SPACING.md},
  hero: {zIndex: 1},
  footer: {
    gap: SPACING.md,
    padding: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: COLORS.divider,
    backgroundColor: COLORS.white,
  },
});
