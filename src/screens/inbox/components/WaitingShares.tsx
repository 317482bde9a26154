import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/common/ListSection';
import { useAppState } from '../../../hooks/useCore';
import { formatShareName } from '../../../i18n/formatShare';
import { LetterRow } from './LetterRow';

export function WaitingShares() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const shares = useAppState(state => state.imports.waitingShares);
  return (
    <ListSection title={t('inbox.waiting')}>
      {shares.map(share => (
        <LetterRow
          key={share.id}
          fileName={formatShareName(share)}
          mimeType={share.files[0]?.mimeType ?? ''}
          receivedAt={share.receivedAt}
          onPress={() => navigation.navigate('Review', { shareId: share.id })}
        />
      ))}
    </ListSection>
  );
}
