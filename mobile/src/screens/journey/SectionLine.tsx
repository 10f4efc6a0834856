import type { Section } from '@badator/contract';
import type { ReactElement } from 'react';

import { IncidentMark } from '@/components/notices/IncidentMark';
import { LineBadge } from '@/components/transit/LineBadge';

interface Props {
  section: Section;
}

/** A bus section's badge, and its incident mark if it has one. */
export const SectionLine = ({
  section: { lineId, lineCode = '', colour, textColour },
}: Props): ReactElement => (
  <>
    <LineBadge code={lineCode} colour={colour} textColour={textColour} />
    {lineId ? <IncidentMark lineId={lineId} /> : null}
  </>
);
