import type { ReactElement } from 'react';
import { Icon, type IconName } from './icon';
import { layout } from './stack';
import { Tappable } from './tappable';
import type { ColorName } from './theme';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorName;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'accent',
  disabled,
}: IconButtonProps): ReactElement {
  return (
    <Tappable label={label} disabled={disabled} onPress={() => onPress()} style={layout.center}>
      <Icon name={icon} size={24} color={disabled ? 'rule' : color} />
    </Tappable>
  );
}
