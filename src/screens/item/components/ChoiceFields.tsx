import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { ChildDot } from '../../../components/common/ChildDot';
import { Icon } from '../../../components/common/Icon';
import { KindIcon } from '../../../components/common/KindIcon';
import { Field } from '../../../components/forms/Field';
import {
  OptionTile,
  OptionTileGroup,
} from '../../../components/forms/OptionTile';
import { RadioField } from '../../../components/forms/RadioField';
import { useAppState } from '../../../hooks/useCore';
import { ITEM_KINDS, type ItemKind } from '../../../types/items';

interface KindFieldProps {
  kind: ItemKind;
  onChange(kind: ItemKind): void;
}

export function KindField({ kind, onChange }: KindFieldProps) {
  const { t } = useTranslation();
  return (
    <Field label={t('item.fields.kind')}>
      <OptionTileGroup role="radiogroup" aria-label={t('item.fields.kind')}>
        {ITEM_KINDS.map(option => (
          <OptionTile
            key={option}
            role="radio"
            label={t(`common.kinds.${option}`)}
            icon={
              option === kind ? (
                <Icon name="checkmark" size={20} colour="onFill" />
              ) : (
                <KindIcon kind={option} size={20} />
              )
            }
            isSelected={option === kind}
            onPress={() => onChange(option)}
          />
        ))}
      </OptionTileGroup>
    </Field>
  );
}

interface ChildFieldProps {
  childId: string;
  isInvalid: boolean;
  onChange(childId: string): void;
}

export function ChildField({ childId, isInvalid, onChange }: ChildFieldProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const children = useAppState(state => state.children);
  return (
    <>
      <RadioField
        label={t('item.fields.child')}
        error={isInvalid ? t('item.editor.childRequired') : undefined}
        options={children.map(({ id, name, colour }) => ({
          value: id,
          label: name,
          leading: <ChildDot colour={colour} />,
        }))}
        selectedValue={childId}
        onSelect={onChange}
      />
      {children.length === 0 && (
        <Button
          label={t('family.child.add')}
          variant="tinted"
          onPress={() => navigation.navigate('ChildEditor', {})}
        />
      )}
    </>
  );
}

interface AssigneeFieldProps {
  assigneeId: string | null;
  onChange(assigneeId: string | null): void;
}

export function AssigneeField({ assigneeId, onChange }: AssigneeFieldProps) {
  const { t } = useTranslation();
  const adults = useAppState(state => state.adults);
  return (
    <RadioField
      label={t('item.fields.assignee')}
      options={[
        { value: null, label: t('item.nobody') },
        ...adults.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      selectedValue={assigneeId}
      onSelect={onChange}
    />
  );
}
