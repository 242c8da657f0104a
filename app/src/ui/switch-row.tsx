import type { ReactElement } from 'react';
import { Switch, View } from 'react-native';
import { ListRow } from './list-row';
import { layout } from './stack';
import { useColors } from './theme';

interface SwitchRowProps {
  title: string;
  detail: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the control, so the switch in it is only drawn. */
export function SwitchRow({ title, detail, isOn, onChange }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      title={title}
      detail={detail}
      onPress={() => onChange(!isOn)}
      trailing={
        <View aria-hidden style={layout.untouchable}>
          <Switch
            value={isOn}
            trackColor={{ true: colors.accent, false: colors.outline }}
            thumbColor={colors.sheet}
          />
        </View>
      }
    />
  );
}
