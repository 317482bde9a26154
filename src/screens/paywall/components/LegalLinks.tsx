import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/common/AppText';
import { Touchable } from '../../../components/common/Touchable';
import { RELEASE_SETTINGS } from '../../../constants/release';
import { SPACING } from '../../../constants/theme';
import { useCore } from '../../../hooks/useCore';

const DOCUMENTS = [
  {
    route: 'Terms',
    url: RELEASE_SETTINGS.termsUrl,
    labelKey: 'purchases.paywall.termsLink',
  },
  {
    route: 'Privacy',
    url: RELEASE_SETTINGS.privacyUrl,
    labelKey: 'purchases.paywall.privacyLink',
  },
] as const;

export function LegalLinks() {
  const { t } = useTranslation();
  const { links } = useCore().services;
  const navigation = useNavigation();

  function openDocument({ route, url }: (typeof DOCUMENTS)[number]) {
    const openScreen = () => navigation.navigate(route);
    return url ? links.openUrl(url).catch(openScreen) : openScreen();
  }

  return (
    <View style={styles.row}>
      {DOCUMENTS.map(document => (
        <Touchable
          key={document.route}
          role="link"
          onPress={() => openDocument(document)}
        >
          <AppText variant="label" colour="textSecondary" style={styles.label}>
            {t(document.labelKey)}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    marginTop: -SPACING.md,
  },
  label: { textAlign: 'center', textDecorationLine: 'underline' },
});
