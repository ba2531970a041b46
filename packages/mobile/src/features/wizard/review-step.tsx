import {
  formatCount,
  formatDateRange,
  formatRupees,
  normaliseUpiId,
  parseRupees,
} from '@shuttle-adda/domain';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { HeroCard } from '@/components/hero-card';
import { Column } from '@/components/layout';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import { CategoryHeading, CategoryRules } from '@/features/tournaments/category-summary';
import { FactRow } from '@/features/tournaments/fact-row';
import { formatLocality } from '@/features/venues/venue-labels';
import { DurationNotice } from './duration-notice';
import type { Step, WizardForm } from './wizard-form';

interface ReviewStepProps {
  form: WizardForm;
  onOpenStep: (step: Step) => void;
}

export function ReviewStep({ form, onOpenStep }: ReviewStepProps): ReactElement {
  const values = form.getValues();
  const { name, startDate, endDate, venue, upiId, prizeText, prizePaise, courtNames } = values;
  const categories = useWatch({ control: form.control, name: 'categories' });
  const prizeAmountPaise = parseRupees(prizePaise);
  const prizes = [prizeAmountPaise && formatRupees(prizeAmountPaise), prizeText]
    .filter(Boolean)
    .join(' · ');

  function renderHeading(step: Step): ReactElement {
    const editButton = (
      <Button
        variant="text"
        isCompact
        icon="edit"
        title="Edit"
        label={`Edit ${step.toLowerCase()}`}
        onPress={() => onOpenStep(step)}
      />
    );
    return <Section title={step} action={editButton} />;
  }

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
      <DurationNotice values={{ ...values, categories }} />
      {renderHeading('Basics')}
      <Card>
        <Column gap="sm">
          {venue && <FactRow icon="location" text={`${venue.name}, ${formatLocality(venue)}`} />}
          <FactRow icon="court" text={formatCount(courtNames.length, 'court')} />
          <FactRow
            icon="rupee"
            text={upiId ? `Fees go to ${normaliseUpiId(upiId)}` : 'No UPI ID'}
          />
          {prizes !== '' && <FactRow icon="trophy" text={prizes} />}
        </Column>
      </Card>
      {renderHeading('Categories')}
      {categories.map((category, index) => (
        <Card key={category.id ?? index}>
          <CategoryHeading category={category} />
          <CategoryRules category={category} />
        </Card>
      ))}
    </>
  );
}
