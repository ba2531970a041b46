import { formatScoringCap, getScoringCap, type Scoring } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/button';
import { ChoiceField } from '@/components/form/choice-field';
import { StepperField } from '@/components/form/inline-fields';
import { createOptions } from '@/components/option';
import { Sheet } from '@/components/sheet';

const BEST_OF_OPTIONS = [
  { value: 1, label: 'One game' },
  { value: 3, label: 'Best of 3' },
] as const;
const POINTS_OPTIONS = createOptions([11, 15, 21] as const);
const MAX_CAP = 30;

interface RoundScoringSheetProps {
  title: string;
  subtitle: string;
  scoring: Scoring;
  onSave: (scoring: Scoring) => void;
  onClose: () => void;
}

export function RoundScoringSheet({
  scoring,
  onSave,
  ...sheetProps
}: RoundScoringSheetProps): ReactElement {
  const [draft, setDraft] = useState(scoring);
  function save(): void {
    onSave(draft);
    sheetProps.onClose();
  }
  return (
    <Sheet {...sheetProps} footer={<Button title="Save round" onPress={save} />}>
      <ChoiceField
        label="Games"
        options={BEST_OF_OPTIONS}
        value={draft.bestOf}
        onChange={(bestOf) => setDraft({ ...draft, bestOf })}
      />
      <ChoiceField
        label="Points in a game"
        options={POINTS_OPTIONS}
        value={draft.points}
        onChange={(points) => setDraft({ bestOf: draft.bestOf, points })}
      />
      <StepperField
        label="Highest score"
        hint={formatScoringCap(draft)}
        value={getScoringCap(draft)}
        min={draft.points}
        max={MAX_CAP}
        onChange={(cap) => setDraft({ ...draft, cap })}
      />
    </Sheet>
  );
}
