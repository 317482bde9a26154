import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { CHILD_COLOURS } from '../../../constants/theme';
import { useAppState } from '../../../hooks/useCore';
import { childInputSchema } from '../../../planner/validation';
import type { Child, ChildInput } from '../../../types/family';

/** Creates the form for `child`, or for a new child with an unused colour. */
export function useChildForm(child?: Child) {
  const children = useAppState(state => state.children);
  const schools = useAppState(state => state.schools);
  const unusedColour = Object.values(CHILD_COLOURS).find(colour =>
    children.every(sibling => sibling.colour !== colour),
  );

  return useForm<ChildInput>({
    resolver: zodResolver(childInputSchema),
    defaultValues: {
      name: child?.name ?? '',
      schoolName: schools.find(({ id }) => id === child?.schoolId)?.name ?? '',
      yearGroup: child?.yearGroup ?? '',
      className: child?.className ?? '',
      colour: child?.colour ?? unusedColour ?? CHILD_COLOURS.blue,
    },
  });
}
