import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps } from 'react';

import { palette } from '@/constants/theme';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decoration only: the control around it carries the label. */
export function Icon({ name, size = 24, color = palette.text }: IconProps) {
  return <MaterialIcons name={name} size={size} color={color} aria-hidden />;
}
