import type { PermissionStatus } from '../services/inMemoryPermission';

interface PermissionSwitchProps {
  permission: PermissionStatus;
  onChange(permission: PermissionStatus): void;
}

export function PermissionSwitch({
  permission,
  onChange,
}: PermissionSwitchProps) {
  return (
    <label className="row">
      <input
        type="checkbox"
        checked={permission === 'denied'}
        onChange={event =>
          onChange(event.target.checked ? 'denied' : 'granted')
        }
      />
      Deny permission
    </label>
  );
}
