import { Switch } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={isOn}
          onValueChange={onChange}
          hitSlop={8}
          thumbColor={palette.onHero}
          trackColor={{ false: palette.outline, true: palette.heroStart }}
        />
      }
    />
  );
}
