import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/** Always decorative: the control or text beside it carries the meaning. */
export function Icon({ name, color, size = 24 }: IconProps): ReactElement {
  return <MaterialIcons name={name} color={color} size={size} aria-hidden />;
}
