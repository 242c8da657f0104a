import { useRef, useState, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Footer } from './footer';
import { OfflineBanner } from './offline-banner';
import { Column } from './stack';
import { space } from './theme';

interface ScreenProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
  footer?: ReactNode;
  /** Scrolls to what appears at the bottom, such as feedback on an answer. */
  showsEnd?: boolean;
}

/** Room under a focused field for its error or its button. */
const FIELD_CLEARANCE = 80;

/** A scrolling page. The focused field and the footer stay above the keyboard. */
export function Screen({ children, footer, refreshControl, showsEnd }: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const scroller = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  return (
    <Column fill>
      <OfflineBanner />
      <KeyboardAwareScrollView
        ref={scroller}
        onContentSizeChange={() => showsEnd && scroller.current?.scrollToEnd()}
        bottomOffset={footerHeight + FIELD_CLEARANCE}
        // Scrolling back to where the page was would hide what the learner's answer brought up.
        disableScrollOnKeyboardHide
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        contentContainerStyle={[styles.content, { paddingBottom: space.xl + (footer ? 0 : insets.bottom) }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.xl, padding: space.lg },
});
