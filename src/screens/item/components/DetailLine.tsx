import { Fragment } from 'react';
import { AppText } from '../../../components/common/AppText';
import { InlineChildDot } from '../../../components/common/ChildDot';
import { Icon, type IconName } from '../../../components/common/Icon';
import type { Child } from '../../../types/family';

const NO_BREAK_SPACE = '\u00a0';
/** A detail up to this long, such as a date, stays on one line. */
const MAX_UNBROKEN_LENGTH = 14;

export interface Detail {
  text: string;
  dotColour?: string;
  icon?: IconName;
  isLate?: boolean;
}

/** Absent entries are skipped, so that callers can list conditional details. */
export type Details = readonly (Detail | false | null | undefined)[];

export function createChildDetail({ name, colour }: Child): Detail {
  return { text: name, dotColour: colour };
}

export function compactDetails(details: Details): Detail[] {
  return details.flatMap(detail => detail || []);
}

function preventBreaks(text: string): string {
  return text.length > MAX_UNBROKEN_LENGTH
    ? text
    : text.replaceAll(' ', NO_BREAK_SPACE);
}

/** The wrapping line under a title: "● Mia · £12.00 · 8 days late". */
export function DetailLine({ details }: { details: Details }) {
  return (
    <AppText variant="detail" colour="textSecondary">
      {compactDetails(details).map(
        ({ text, dotColour, icon, isLate }, index) => (
          <Fragment key={index}>
            {index > 0 && `${NO_BREAK_SPACE}· `}
            {dotColour && <InlineChildDot colour={dotColour} />}
            {icon && <Icon name={icon} size={13} colour="textSecondary" />}
            {(dotColour ?? icon) && NO_BREAK_SPACE}
            {isLate ? (
              <AppText variant="label" colour="danger">
                {preventBreaks(text)}
              </AppText>
            ) : (
              preventBreaks(text)
            )}
          </Fragment>
        ),
      )}
    </AppText>
  );
}
