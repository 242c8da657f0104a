import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

/** Content that fills the width, and scrolls sideways if it needs more. */
export function Sideways({ style, contentContainerStyle, children }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      horizontal
      persistentScrollbar
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.frame, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  content: { flexGrow: 1 },
});
