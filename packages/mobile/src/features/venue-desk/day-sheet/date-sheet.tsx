import { addDays, formatDate, type PlainDate } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/form/choice-field';
import { DateField } from '@/components/form/date-time-fields';
import { Sheet } from '@/components/sheet';
import { isPlausibleDate } from '../desk-navigation';

const LISTED_DAY_COUNT = 7;

interface DateSheetProps {
  date: PlainDate;
  today: PlainDate;
  onSelect: (date: PlainDate) => void;
  onClose: () => void;
}

export function DateSheet({ date, today, onSelect, onClose }: DateSheetProps): ReactElement {
  const [draft, setDraft] = useState(date);
  const options = Array.from({ length: LISTED_DAY_COUNT }, (_item, dayOffset) => {
    const value = addDays(today, dayOffset);
    return { value, label: dayOffset === 0 ? 'Today' : formatDate(value) };
  });
  return (
    <Sheet
      title="Go to a date"
      onClose={onClose}
      footer={
        <Button title="Show" isDisabled={!isPlausibleDate(draft)} onPress={() => onSelect(draft)} />
      }
    >
      <ChoiceField label="The week ahead" options={options} value={draft} onChange={onSelect} />
      <DateField label="Another date" value={draft} onChange={setDraft} />
    </Sheet>
  );
}
