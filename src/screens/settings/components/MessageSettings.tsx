import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/common/ListRow';
import { ListSection } from '../../../components/common/ListSection';
import { useAppState, useCore } from '../../../hooks/useCore';
import { useDialogs } from '../../../hooks/useDialogs';
import { useRunCommand } from '../../../hooks/useRunCommand';
import type { MessageFormat } from '../../../types/settings';

const MESSAGE_FORMATS: MessageFormat[] = ['byDay', 'byChild'];

export function MessageSettings() {
  const { t } = useTranslation();
  const { settings } = useCore();
  const { chooseOne } = useDialogs();
  const { runCommand } = useRunCommand();
  const selectedFormat = useAppState(state => state.settings.messageFormat);

  async function chooseFormat() {
    const messageFormat = await chooseOne({
      title: t('settings.messageFormat'),
      selectedValue: selectedFormat,
      options: MESSAGE_FORMATS.map(value => ({
        value,
        title: t(`settings.messageFormats.${value}.title`),
        subtitle: t(`settings.messageFormats.${value}.description`),
      })),
    });
    if (messageFormat) {
      await runCommand(() => settings.updateSettings({ messageFormat }));
    }
  }

  return (
    <ListSection title={t('settings.messages')}>
      <ListRow
        icon="chatbubble-outline"
        title={t('settings.messageFormat')}
        subtitle={t(`settings.messageFormats.${selectedFormat}.title`)}
        hasChevron
        onPress={chooseFormat}
      />
    </ListSection>
  );
}
