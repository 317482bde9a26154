export function YearGroupsScreen() {
  return null;
}
