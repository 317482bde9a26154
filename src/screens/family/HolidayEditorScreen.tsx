export function HolidayEditorScreen() {
  return null;
}
