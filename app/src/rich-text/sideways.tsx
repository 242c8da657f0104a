import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { radius, useColors } from '../ui/theme';

const ROUNDING = 2;

/** Content that fills the width, and scrolls sideways if it needs more. */
export function Sideways({ style, contentContainerStyle, children }: ScrollViewProps): ReactElement {
  const [frameWidth, setFrameWidth] = useState(Infinity);
  const [contentWidth, setContentWidth] = useState(0);
  const [isAtStart, setIsAtStart] = useState(true);
  return (
    <View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.frame, style]}
        contentContainerStyle={[styles.content, contentContainerStyle]}
        onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
        onContentSizeChange={(width) => setContentWidth(width)}
        onScroll={({ nativeEvent }) => setIsAtStart(nativeEvent.contentOffset.x <= 0)}
        scrollEventThrottle={16}
      >
        {children}
      </ScrollView>
      {isAtStart && contentWidth > frameWidth + ROUNDING && <MoreSign />}
    </View>
  );
}

/** An equation that is cut off between two terms would otherwise look whole, and wrong. */
function MoreSign(): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={[styles.more, { backgroundColor: colors.accentWash }]}>
      <Svg width={16} height={16}>
        <Path d="M6 3l5 5-5 5" fill="none" stroke={colors.accent} strokeWidth={2} strokeLinecap="round" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 0 },
  content: { flexGrow: 1 },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    borderRadius: radius.sm,
    pointerEvents: 'none',
  },
});
