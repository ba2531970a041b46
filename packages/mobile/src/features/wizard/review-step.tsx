import {
  estimateTournamentMinutes,
  formatCount,
  formatDateRange,
  formatDuration,
  formatRupees,
  normaliseUpiId,
  parseRupees,
} from '@shuttle-adda/domain';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '@/components/card';
import { HeroCard } from '@/components/hero-card';
import { Column } from '@/components/layout';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { CategoryHeading, CategoryRules } from '@/features/tournaments/category-summary';
import { FactRow } from '@/features/tournaments/fact-row';
import { formatLocality } from '@/features/venues/venue-labels';
import type { WizardForm } from './wizard-form';

const ESTIMATE_STEP_MINUTES = 15;

export function ReviewStep({ form }: { form: WizardForm }): ReactElement {
  const { name, startDate, endDate, venue, upiId, prizeText, prizePaise, courtNames } =
    form.getValues();
  const categories = useWatch({ control: form.control, name: 'categories' });
  const courtCount = courtNames.length;
  const minuteCount = useMemo(
    () => estimateTournamentMinutes(categories, courtCount),
    [categories, courtCount],
  );
  const prizeAmountPaise = parseRupees(prizePaise);
  const prizes = [prizeAmountPaise && formatRupees(prizeAmountPaise), prizeText]
    .filter(Boolean)
    .join(' · ');

  return (
    <>
      <HeroCard>
        <Text variant="heading" color="onHero">
          {name}
        </Text>
        <Text color="onHeroSecondary">
          {formatDateRange(startDate, endDate)} {endDate.slice(0, 4)}
        </Text>
      </HeroCard>
      <Card>
        <Column gap="sm">
          {venue && <FactRow icon="location" text={`${venue.name}, ${formatLocality(venue)}`} />}
          <FactRow icon="court" text={formatCount(courtCount, 'court')} />
          <FactRow
            icon="rupee"
            text={upiId ? `Fees go to ${normaliseUpiId(upiId)}` : 'No UPI ID'}
          />
          {prizes !== '' && <FactRow icon="trophy" text={prizes} />}
        </Column>
      </Card>
      <Notice
        tone="primary"
        icon="timer"
        title={`About ${formatDuration(Math.ceil(minuteCount / ESTIMATE_STEP_MINUTES) * ESTIMATE_STEP_MINUTES)} of play`}
        text={`If every category fills, on ${formatCount(courtCount, 'court')}.`}
      />
      {categories.map((category, index) => (
        <Card key={category.id ?? index}>
          <CategoryHeading category={category} />
          <CategoryRules category={category} />
        </Card>
      ))}
    </>
  );
}
