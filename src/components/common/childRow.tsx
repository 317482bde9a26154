import type { Child } from '../../types/family';
import { ChildDot } from '../common/ChildDot';

/** Returns the props of a list row or a sheet option that names a child. */
export function getChildRowProps({ name, colour }: Child) {
  return { title: name, leading: <ChildDot colour={colour} size={18} /> };
}
