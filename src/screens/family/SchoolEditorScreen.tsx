export function SchoolEditorScreen() {
  return null;
}
