import { MAX_VENUE_COURTS } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import type { VenueCourt } from '@/api/schema';
import { DashedTile } from '@/components/form/dashed-tile';
import { IconCircle } from '@/components/icon-circle';
import { ListGroup, ListRow } from '@/components/list-row';
import { ScrollBody } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import { SURFACE_LABELS } from '@/features/venues/venue-labels';
import { AddCourtsSheet, CourtSheet } from './court-sheets';
import type { EditorProps } from './editor-props';

export function CourtsTab(props: EditorProps): ReactElement {
  const { courts } = props.venue;
  const [editedCourt, setEditedCourt] = useState<VenueCourt | null>(null);
  const [isAdding, setIsAdding] = useState(false);
  const addAction = { title: 'Add courts', onPress: () => setIsAdding(true) };
  return (
    <ScrollBody>
      {courts.length === 0 ? (
        <StateMessage
          icon="court"
          title="No courts yet"
          message="Add them all at once, and rename them later if you like."
          action={addAction}
        />
      ) : (
        <>
          <ListGroup>
            {courts.map((court) => (
              <ListRow
                key={court.id}
                leading={
                  <IconCircle icon="court" tone={court.active ? 'primary' : 'neutral'} size={36} />
                }
                title={court.name}
                subtitle={`${SURFACE_LABELS[court.surface]}${court.active ? '' : ' · Inactive'}`}
                onPress={() => setEditedCourt(court)}
              />
            ))}
          </ListGroup>
          {courts.length < MAX_VENUE_COURTS && <DashedTile icon="add" {...addAction} />}
        </>
      )}
      {isAdding && <AddCourtsSheet {...props} onClose={() => setIsAdding(false)} />}
      {editedCourt && (
        <CourtSheet {...props} court={editedCourt} onClose={() => setEditedCourt(null)} />
      )}
    </ScrollBody>
  );
}
