import {
  Ionicons,
  type IoniconsIconName,
} from '@react-native-vector-icons/ionicons/static';
import type { ForegroundColour } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  colour?: ForegroundColour;
}

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ name, size = 22, colour = 'text' }: IconProps) {
  const palette = usePalette();
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[colour]} />
  );
}
