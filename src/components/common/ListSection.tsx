import { Children, type ReactNode } from 'react';
import { ListCard } from './Card';
import { SectionHeader } from './SectionHeader';

interface ListSectionProps {
  title: string;
  children: ReactNode;
}

/** A heading above a card of rows. Renders nothing when there are no rows. */
export function ListSection({ title, children }: ListSectionProps) {
  if (Children.toArray(children).length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>{children}</ListCard>
    </>
  );
}
