import { StyleSheet, View } from 'react-native';
import { type Palette, RADIUS } from '../../constants/theme';
import { useThemedStyles } from '../../hooks/useTheme';
import { getInitials } from '../../utils/initials';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
}

/** An adult's initials. Decorative: the row that contains it names the adult. */
export function Avatar({ name }: AvatarProps) {
  const styles = useThemedStyles(createStyles);
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="caption" colour="onHero" maxFontSizeMultiplier={1.2}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    avatar: {
      minWidth: 30,
      minHeight: 30,
      borderRadius: RADIUS.pill,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: palette.avatar,
    },
  });
