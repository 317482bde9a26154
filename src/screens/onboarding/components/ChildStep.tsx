import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { useAppState, useCore } from '../../../hooks/useCore';
import { useRunCommand } from '../../../hooks/useRunCommand';
import { formatList } from '../../../i18n/format';
import { ChildFields } from '../../family/components/ChildFields';
import { useChildForm } from '../../family/hooks/useChildForm';

interface ChildStepProps {
  onComplete(): void;
}

export function ChildStep({ onComplete }: ChildStepProps) {
  const { t } = useTranslation();
  const { family } = useCore();
  const { runCommand } = useRunCommand();
  const children = useAppState(state => state.children);
  const { control, handleSubmit, formState } = useChildForm();
  const isFirstChild = children.length === 0;
  const canSkipForm = !formState.isDirty && !isFirstChild;

  const submitForm = (onSaved?: () => void) =>
    handleSubmit(async input => {
      if ((await runCommand(() => family.addChild(input))).ok) {
        onSaved?.();
      }
    })();

  return (
    <Screen
      header={
        <ScreenHeader
          leadingAction="none"
          title={t(
            isFirstChild
              ? 'onboarding.child.firstTitle'
              : 'onboarding.child.addAnother',
          )}
        />
      }
      footer={
        <Button
          label={t('onboarding.child.continue')}
          isBusy={formState.isSubmitting}
          onPress={canSkipForm ? onComplete : () => submitForm(onComplete)}
        />
      }
    >
      {!isFirstChild && (
        <Notice
          tone="primary"
          icon="checkmark-circle"
          message={t('onboarding.child.added', {
            names: formatList(children.map(child => child.name)),
          })}
        />
      )}
      <ChildFields control={control} />
      <Button
        variant="tinted"
        icon="add"
        label={t('onboarding.child.addAnother')}
        isDisabled={formState.isSubmitting}
        onPress={submitForm}
      />
    </Screen>
  );
}
