export function ItemEditorScreen() {
  return null;
}
