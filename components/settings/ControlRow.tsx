import type { ReactNode } from 'react';

import { SPACE } from '@/constants/tokens';

import { Column, Row } from '../Layout';
import { RowBody, type RowContent } from '../ListRow';

/** A row of a `RowGroup` with its control under the text. */
export function ControlRow({ children, ...content }: RowContent & { children: ReactNode }): ReactNode {
  return (
    <Column style={{ padding: SPACE.md }}>
      <Row gap="md">
        <RowBody {...content} />
      </Row>
      {children}
    </Column>
  );
}
