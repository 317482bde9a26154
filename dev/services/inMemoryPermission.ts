export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionState {
  permission: PermissionStatus;
}

interface PermissionStore {
  getState(): PermissionState;
  setState(state: PermissionState): void;
}

/** A system permission whose one prompt the user always accepts. */
export function createInMemoryPermission(store: PermissionStore) {
  const isGranted = () => store.getState().permission === 'granted';
  const setPermission = (permission: PermissionStatus) =>
    store.setState({ permission });

  return {
    setPermission,
    hasPermission: async () => isGranted(),
    async requestPermission() {
      if (store.getState().permission === 'undetermined') {
        setPermission('granted');
      }
      return isGranted();
    },
  };
}
