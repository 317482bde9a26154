import type { Child } from '../types/family';
import type { Item } from '../types/items';

/** Returns the names of the children who have any of `items`, in family order. */
export function listChildNames(items: Item[], children: Child[]): string[] {
  return children
    .filter(child => items.some(item => item.childId === child.id))
    .map(child => child.name);
}
