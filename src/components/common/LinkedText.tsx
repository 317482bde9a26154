import { type ComponentProps, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text } from 'react-native';
import type { Palette } from '../../constants/theme';
import { useCore } from '../../hooks/useCore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { useThemedStyles } from '../../hooks/useTheme';
import { splitByLinks } from '../../utils/links';
import { AppText } from './AppText';

interface LinkedTextProps
  extends Omit<ComponentProps<typeof AppText>, 'children'> {
  text: string;
}

/** Text whose web and email addresses open when tapped. */
export function LinkedText({ text, ...textProps }: LinkedTextProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const { links } = useCore().services;
  const { runCommand } = useRunCommand();
  const segments = useMemo(() => splitByLinks(text), [text]);

  const openLink = (url: string) =>
    runCommand(() => links.openUrl(url), t('item.linkFailed'));

  return (
    <AppText {...textProps}>
      {segments.map(({ text: segmentText, url }, index) =>
        url === null ? (
          segmentText
        ) : (
          <Text
            key={index}
            role="link"
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {segmentText}
          </Text>
        ),
      )}
    </AppText>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    link: { color: palette.primary, textDecorationLine: 'underline' },
  });
