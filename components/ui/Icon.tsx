import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import type { ColorName } from '@/assets/palette';
import { useColors } from './Theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export const iconFont = Ionicons.font;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: ColorName;
  color?: string;
}

/** Decoration only: the words beside it, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, tone = 'emphasis', color }: IconProps): ReactElement {
  const colors = useColors();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? colors[tone]} />;
}
