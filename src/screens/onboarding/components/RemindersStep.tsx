import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/common/Button';
import { ListCard } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ListRow } from '../../../components/common/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { useCore } from '../../../hooks/useCore';
import { useRunCommand } from '../../../hooks/useRunCommand';

/** The last step. It states the terms, because the intro panels can be skipped. */
export function RemindersStep() {
  const { t } = useTranslation();
  const { family, reminders, settings } = useCore();
  const { runCommand } = useRunCommand();
  const [isBusy, setIsBusy] = useState(false);

  async function completeOnboarding(shouldEnableReminders: boolean) {
    setIsBusy(true);
    await runCommand(async () => {
      await family.ensureSelfAdult(t('onboarding.selfName'));
      if (shouldEnableReminders) {
        await reminders.enableReminders();
      }
      await settings.updateSettings({ isOnboardingComplete: true });
    });
    setIsBusy(false);
  }

  return (
    <Screen
      footer={
        <>
          <Button
            label={t('onboarding.reminders.allow')}
            isDisabled={isBusy}
            onPress={() => completeOnboarding(true)}
          />
          <Button
            variant="plain"
            label={t('onboarding.reminders.skip')}
            isDisabled={isBusy}
            onPress={() => completeOnboarding(false)}
          />
        </>
      }
    >
      <View style={styles.prompt}>
        <EmptyState
          icon="notifications-outline"
          title={t('onboarding.reminders.title')}
          message={t('onboarding.reminders.message')}
        />
      </View>
      <ListCard>
        <ListRow
          icon="gift-outline"
          title={t('onboarding.terms.title')}
          subtitle={t('onboarding.terms.message')}
        />
        <ListRow
          icon="phone-portrait-outline"
          title={t('onboarding.storage.title')}
          subtitle={t('onboarding.storage.message')}
        />
      </ListCard>
    </Screen>
  );
}

const styles = StyleSheet.create({
  prompt: { flexGrow: 1, justifyContent: 'center' },
});
