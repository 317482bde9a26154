import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../components/common/AppText';
import { Icon } from '../components/common/Icon';
import { TAB_ROLE, Touchable } from '../components/common/Touchable';
import { type Palette, RADIUS, SPACING } from '../constants/theme';
import { useThemedStyles } from '../hooks/useTheme';
import type { TabParamList } from '../types/navigation';
import { useTabBadges } from './useTabBadges';

const MAX_BADGE_COUNT = 99;
const ICON_BY_TAB = {
  Week: 'checkbox',
  Inbox: 'file-tray',
  Family: 'people',
  Settings: 'settings',
} as const;

/** Unlike the stock bar, this one grows with the user's text size. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();
  const styles = useThemedStyles(createStyles);
  const badges = useTabBadges();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParamList;
        const isSelected = index === state.index;
        const colour = isSelected ? 'primary' : 'textSecondary';
        const label = t(`common.tabs.${name}`);
        const badge = badges[name];
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-selected={isSelected}
            aria-label={badge ? `${label}, ${badge.label}` : label}
            onPress={() => {
              navigation.emit({
                type: 'tabPress',
                target: route.key,
                canPreventDefault: true,
              });
              navigation.navigate(name);
            }}
            style={styles.tab}
          >
            <Icon
              name={
                isSelected ? ICON_BY_TAB[name] : `${ICON_BY_TAB[name]}-outline`
              }
              size={24}
              colour={colour}
            />
            <AppText
              variant="caption"
              colour={colour}
              maxFontSizeMultiplier={1.4}
            >
              {label}
            </AppText>
            {badge && (
              <View style={styles.badge}>
                <AppText
                  variant="caption"
                  colour="onFill"
                  maxFontSizeMultiplier={1.2}
                >
                  {badge.count > MAX_BADGE_COUNT
                    ? `${MAX_BADGE_COUNT}+`
                    : badge.count}
                </AppText>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderTopColor: palette.line,
      backgroundColor: palette.card,
    },
    tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
    badge: {
      position: 'absolute',
      top: SPACING.xs,
      left: '55%',
      minWidth: 18,
      alignItems: 'center',
      paddingHorizontal: 5,
      paddingVertical: 1,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.danger,
    },
  });
