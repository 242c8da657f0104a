import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, G, Line, Rect, Svg } from 'react-native-svg';
import { Icon, type IconName } from './icon';
import { layout } from './stack';
import { radius, useColors } from './theme';

const RULES = [36, 50, 64, 78, 92];
const HOLES = [29, 57, 85];

/** Two loose notebook pages, with an icon that says what belongs on them. */
export function NotebookPicture({ icon }: { icon: IconName }): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.picture}>
      <Svg width={132} height={116}>
        <Rect x={26} y={8} width={80} height={98} rx={8} fill={colors.rule} transform="rotate(7 66 57)" />
        <G transform="rotate(-5 60 57)">
          <Rect x={20} y={8} width={80} height={98} rx={8} fill={colors.sheet} stroke={colors.outline} />
          {RULES.map((y) => (
            <Line key={y} x1={21} x2={99} y1={y} y2={y} stroke={colors.rule} strokeWidth={1.5} />
          ))}
          <Line x1={38} x2={38} y1={9} y2={105} stroke={colors.accent} strokeOpacity={0.5} />
          {HOLES.map((y) => (
            <Circle key={y} cx={29} cy={y} r={2.5} fill={colors.outline} />
          ))}
        </G>
      </Svg>
      <View style={[layout.center, styles.seal, { backgroundColor: colors.accent }]}>
        <Icon name={icon} size={24} color="onAccent" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
  seal: { position: 'absolute', right: 4, bottom: 0, width: 48, height: 48, borderRadius: radius.round },
});
