import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SeriesScope } from '../store/commandTypes';
import type { ItemFields } from './items';

export type TabParamList = {
  Week: undefined;
  Inbox: undefined;
  Family: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ItemEditor: {
    itemId?: string;
    initialFields?: Partial<ItemFields>;
    scope?: SeriesScope;
  };
  ItemDetail: { itemId: string };
  SeriesList: { childId: string };
  Review: { shareId: string };
  PasteText: undefined;
  ImportDetail: { importId: string };
  ChildEditor: { childId?: string };
  AdultEditor: { adultId?: string };
  School: { schoolId: string };
  SchoolEditor: { schoolId: string };
  HolidayEditor: { schoolId: string; holidayId?: string };
  YearGroups: undefined;
  Paywall: undefined;
  Terms: undefined;
  Privacy: undefined;
};

export type ScreenProps<RouteName extends keyof StackParamList> =
  NativeStackScreenProps<StackParamList, RouteName>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
