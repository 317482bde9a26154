export function AdultEditorScreen() {
  return null;
}
