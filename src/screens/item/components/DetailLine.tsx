import { Fragment } from 'react';
import { AppText } from '../../../components/common/AppText';
import { ChildDot } from '../../../components/common/ChildDot';
import { Icon, type IconName } from '../../../components/common/Icon';
import type { Child } from '../../../types/family';

const NO_BREAK_SPACE = '\u00a0';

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

/** The wrapping line under a title: "● Mia · £12.00 · 8 days late". */
export function DetailLine({ details }: { details: Details }) {
  return (
    <AppText variant="detail" colour="textSecondary">
      {compactDetails(details).map(
        ({ text, dotColour, icon, isLate }, index) => (
          <Fragment key={index}>
            {index > 0 && `${NO_BREAK_SPACE}· `}
            {dotColour && <ChildDot colour={dotColour} />}
            {icon && <Icon name={icon} size={13} colour="textSecondary" />}
            {(dotColour ?? icon) && NO_BREAK_SPACE}
            {isLate ? (
              <AppText variant="label" colour="danger">
                {text.replaceAll(' ', NO_BREAK_SPACE)}
              </AppText>
            ) : (
              text
            )}
          </Fragment>
        ),
      )}
    </AppText>
  );
}
