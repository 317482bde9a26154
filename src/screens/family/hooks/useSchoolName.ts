import { useAppState } from '../../../hooks/useCore';

/** Returns an empty string when no school has `schoolId`. */
export function useSchoolName(schoolId: string): string {
  return useAppState(
    state => state.schools.find(({ id }) => id === schoolId)?.name ?? '',
  );
}
