import type { ReactElement } from 'react';

import { DepartureRow } from '@/components/transit/DepartureRow';
import { Card } from '@/components/ui/Card';
import type { BoardRow } from '@/hooks/stop/useBoardRows';

interface Props {
  rows: BoardRow[];
}

export const BoardCard = ({ rows }: Props): ReactElement | null =>
  rows.length === 0 ? null : (
    <Card rows>
      {rows.map(({ key, ...row }) => (
        <DepartureRow key={key} {...row} />
      ))}
    </Card>
  );
