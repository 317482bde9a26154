import { StyleSheet, Switch, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps
  extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row toggles, but only the switch is an accessible control. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const palette = usePalette();
  return (
    <View style={styles.row}>
      <Touchable
        role={undefined}
        accessible={false}
        tabIndex={-1}
        onPress={() => onChange(!isOn)}
        style={styles.label}
      >
        <ListRow {...rowProps} />
      </Touchable>
      <Switch
        // The native switch ignores `aria-label`.
        accessibilityLabel={rowProps.title}
        value={isOn}
        onValueChange={onChange}
        hitSlop={SPACING.sm}
        thumbColor={palette.onHero}
        trackColor={{ false: palette.outline, true: palette.heroStart }}
        style={styles.switch}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingRight: SPACING.lg },
  label: { flex: 1 },
  // On iOS the switch sets its own `alignSelf`, which overrides `alignItems`.
  switch: { alignSelf: 'center' },
});
