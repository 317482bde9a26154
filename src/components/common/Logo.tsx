import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { LOGO_PEG_COLOURS } from '../../constants/theme';
import { usePalette } from '../../hooks/useTheme';

const FIRST_PEG_X = 9.5;
const PEG_SPACING = 17;

/** The app icon's row of pegs, for use on the gradient. */
export function Logo() {
  const palette = usePalette();
  return (
    <View aria-hidden style={styles.logo}>
      <Svg width={114} height={72} viewBox="0 0 57 36">
        <Rect width="53" height="15" rx="5" fill={palette.onHero} />
        {LOGO_PEG_COLOURS.map((colour, index) => (
          <G
            key={colour}
            fill={colour}
            transform={`translate(${FIRST_PEG_X + index * PEG_SPACING})`}
          >
            <Circle cy="7.5" r="3.7" />
            <Path
              d="M0 7.5v21a4.75 4.75 0 0 0 9.5 0V25"
              fill="none"
              stroke={colour}
              strokeWidth="4"
            />
            <Circle cx="9.5" cy="24.5" r="3" />
          </G>
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ logo: { alignSelf: 'center' } });
