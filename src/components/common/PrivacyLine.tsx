import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';

interface PrivacyLineProps {
  text: string;
  numberOfLines?: number;
}

export function PrivacyLine({ text, numberOfLines }: PrivacyLineProps) {
  return (
    <View style={styles.line}>
      <Icon name="lock-closed" size={13} colour="textSecondary" />
      <AppText
        variant="detail"
        colour="textSecondary"
        numberOfLines={numberOfLines}
        ellipsizeMode="middle"
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  text: { flex: 1 },
});
