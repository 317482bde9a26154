export function ChildEditorScreen() {
  return null;
}
