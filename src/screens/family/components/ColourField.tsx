import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/common/Icon';
import { Touchable } from '../../../components/common/Touchable';
import { Field } from '../../../components/forms/Field';
import { CHILD_COLOURS, RADIUS } from '../../../constants/theme';
import type { ChildInput } from '../../../types/family';

const COLOUR_NAMES = Object.keys(
  CHILD_COLOURS,
) as (keyof typeof CHILD_COLOURS)[];

interface ColourFieldProps {
  control: Control<ChildInput>;
}

export function ColourField({ control }: ColourFieldProps) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'colour' });
  const label = t('family.child.colour');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.group}>
        {COLOUR_NAMES.map(name => {
          const colour = CHILD_COLOURS[name];
          const isSelected = colour === field.value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`family.colours.${name}`)}
              onPress={() => field.onChange(colour)}
            >
              <View style={[styles.swatch, { backgroundColor: colour }]}>
                {isSelected && <Icon name="checkmark-sharp" colour="onHero" />}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: 36,
    height: 36,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
