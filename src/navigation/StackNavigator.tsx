import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useAppState } from '../hooks/useCore';
import { AdultEditorScreen } from '../screens/family/AdultEditorScreen';
import { ChildEditorScreen } from '../screens/family/ChildEditorScreen';
import { HolidayEditorScreen } from '../screens/family/HolidayEditorScreen';
import { SchoolEditorScreen } from '../screens/family/SchoolEditorScreen';
import { SchoolScreen } from '../screens/family/SchoolScreen';
import { YearGroupsScreen } from '../screens/family/YearGroupsScreen';
import { ImportDetailScreen } from '../screens/inbox/ImportDetailScreen';
import { PasteTextScreen } from '../screens/inbox/PasteTextScreen';
import { ItemDetailScreen } from '../screens/item/ItemDetailScreen';
import { ItemEditorScreen } from '../screens/item/ItemEditorScreen';
import { SeriesListScreen } from '../screens/item/SeriesListScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { TermsScreen } from '../screens/paywall/TermsScreen';
import { ReviewScreen } from '../screens/review/ReviewScreen';
import { PrivacyScreen } from '../screens/settings/PrivacyScreen';
import type { StackParamList } from '../types/navigation';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParamList>();

export function StackNavigator() {
  const isOnboardingComplete = useAppState(
    state => state.settings.isOnboardingComplete,
  );

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isOnboardingComplete ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
          <Stack.Screen name="SeriesList" component={SeriesListScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen
            name="ImportDetail"
            component={ImportDetailScreen}
            // From iOS 26 the default back swipe would compete with the rows' swipe.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="School" component={SchoolScreen} />
          <Stack.Screen name="Terms" component={TermsScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          {/* A native modal presentation would cover sheets and toasts on iOS. */}
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
            <Stack.Screen name="PasteText" component={PasteTextScreen} />
            <Stack.Screen name="ChildEditor" component={ChildEditorScreen} />
            <Stack.Screen name="AdultEditor" component={AdultEditorScreen} />
            <Stack.Screen name="SchoolEditor" component={SchoolEditorScreen} />
            <Stack.Screen
              name="HolidayEditor"
              component={HolidayEditorScreen}
            />
            <Stack.Screen name="YearGroups" component={YearGroupsScreen} />
            <Stack.Screen name="Paywall" component={PaywallScreen} />
          </Stack.Group>
        </>
      ) : (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      )}
    </Stack.Navigator>
  );
}
