import {
  formatMinuteRange,
  getItemAt,
  listOpenRanges,
  WEEKDAY_NAMES,
  WEEKDAYS_FROM_MONDAY,
} from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { ListGroup, ListRow } from '@/components/list-row';
import { ScrollBody } from '@/components/screen';
import { StateMessage } from '@/components/state-message';
import type { EditorProps } from './editor-props';
import { HoursSheet } from './hours-sheet';

export function HoursTab(props: EditorProps): ReactElement {
  const { hours } = props.venue;
  const [editedWeekdays, setEditedWeekdays] = useState<number[] | null>(null);
  const editWeek = (): void => setEditedWeekdays(WEEKDAYS_FROM_MONDAY);
  return (
    <ScrollBody>
      {hours.length === 0 ? (
        <StateMessage
          icon="clock"
          title="No opening hours yet"
          message="Set the whole week at once, then change single days."
          action={{ title: 'Set opening hours', onPress: editWeek }}
        />
      ) : (
        <>
          <ListGroup>
            {WEEKDAYS_FROM_MONDAY.map((weekday) => (
              <ListRow
                key={weekday}
                title={getItemAt(WEEKDAY_NAMES, weekday)}
                subtitle={
                  listOpenRanges(hours, weekday).map(formatMinuteRange).join(', ') || 'Closed'
                }
                onPress={() => setEditedWeekdays([weekday])}
              />
            ))}
          </ListGroup>
          <Button variant="text" icon="edit" title="Change the whole week" onPress={editWeek} />
        </>
      )}
      {editedWeekdays && (
        <HoursSheet
          {...props}
          initialWeekdays={editedWeekdays}
          onClose={() => setEditedWeekdays(null)}
        />
      )}
    </ScrollBody>
  );
}
