import { formatRuleTimes, formatRupees, MAX_PRICE_RULES } from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Card } from '@/components/card';
import { DashedTile } from '@/components/form/dashed-tile';
import { ListGroup, ListRow } from '@/components/list-row';
import { ScrollBody } from '@/components/screen';
import { Section } from '@/components/section';
import { StateMessage } from '@/components/state-message';
import { Tag } from '@/components/tag';
import { WeekPrices } from '@/features/venues/week-prices';
import { TwoColumns } from '../two-columns';
import type { EditorProps } from './editor-props';
import { PriceRuleSheet } from './price-rule-sheet';

export function PricesTab(props: EditorProps): ReactElement {
  const { hours, priceRules } = props.venue;
  // The index after the last rule stands for a new one.
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const addAction = { title: 'Add a price rule', onPress: () => setEditedIndex(priceRules.length) };
  const preview = hours.length > 0 && (
    <Section title="What players pay">
      <Card>
        <WeekPrices hours={hours} priceRules={priceRules} />
      </Card>
    </Section>
  );
  return (
    <ScrollBody>
      {priceRules.length === 0 ? (
        <StateMessage
          icon="rupee"
          title="No prices yet"
          message="Start with one price for the whole week, then add peak hours on top."
          action={addAction}
        />
      ) : (
        <TwoColumns aside={preview}>
          <ListGroup>
            {priceRules.map((rule, index) => (
              <ListRow
                key={index}
                title={`${formatRupees(rule.pricePaisePerHour)} an hour`}
                subtitle={formatRuleTimes(rule)}
                trailing={<Tag text={`Priority ${rule.priority}`} />}
                onPress={() => setEditedIndex(index)}
              />
            ))}
          </ListGroup>
          {priceRules.length < MAX_PRICE_RULES && <DashedTile icon="add" {...addAction} />}
        </TwoColumns>
      )}
      {editedIndex !== null && (
        <PriceRuleSheet {...props} index={editedIndex} onClose={() => setEditedIndex(null)} />
      )}
    </ScrollBody>
  );
}
