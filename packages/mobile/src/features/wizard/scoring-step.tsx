import {
  formatRound,
  formatScoring,
  formatScoringCap,
  resolveRoundScoring,
  type Round,
  type RoundScoring,
} from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { ChoiceField } from '@/components/form/choice-field';
import { Divider } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Text } from '@/components/text';
import { listPossibleRounds } from '@/features/tournaments/scoring-summary';
import { showToast } from '@/platform/toast';
import { spacing } from '@/theme';
import { RoundScoringSheet } from './round-scoring-sheet';
import { changeRoundScoring, findPreset, SCORING_PRESETS } from './scoring-presets';
import { useWizardCategories } from './use-wizard-categories';
import type { WizardCategory, WizardForm } from './wizard-form';

interface ScoringCardProps {
  category: WizardCategory;
  onChange: (roundScoring: RoundScoring[]) => void;
  onCopyToAll?: () => void;
}

function ScoringCard({ category, onChange, onCopyToAll }: ScoringCardProps): ReactElement {
  const [editedRound, setEditedRound] = useState<Round | null>(null);
  const rounds = listPossibleRounds(category).map((round) => ({
    round,
    scoring: resolveRoundScoring(category.roundScoring, round),
  }));
  const capTexts = new Set(rounds.map(({ scoring }) => formatScoringCap(scoring)));
  return (
    <Card>
      <Text variant="cardTitle" role="heading">
        {category.name}
      </Text>
      <ChoiceField
        label="Start from a preset"
        options={SCORING_PRESETS}
        value={findPreset(category.roundScoring)}
        onChange={onChange}
      />
      <View style={styles.rounds}>
        {rounds.map(({ round, scoring }) => (
          <View key={round}>
            <Divider />
            <ListRow
              title={formatRound(round)}
              subtitle={formatScoring(scoring)}
              onPress={() => setEditedRound(round)}
            />
          </View>
        ))}
      </View>
      <Notice text={[...capTexts].join('\n')} />
      {onCopyToAll && (
        <Button
          variant="text"
          isCompact
          icon="copy"
          title="Use for all categories"
          label={`Use the scoring of ${category.name} for all categories`}
          onPress={onCopyToAll}
        />
      )}
      {editedRound && (
        <RoundScoringSheet
          title={formatRound(editedRound)}
          subtitle={category.name}
          scoring={resolveRoundScoring(category.roundScoring, editedRound)}
          onSave={(scoring) => onChange(changeRoundScoring(category, editedRound, scoring))}
          onClose={() => setEditedRound(null)}
        />
      )}
    </Card>
  );
}

export function ScoringStep({ form }: { form: WizardForm }): ReactElement {
  const { categories, setCategories, changeCategory } = useWizardCategories(form);
  function copyToAll({ roundScoring }: WizardCategory): void {
    setCategories(categories.map((category) => ({ ...category, roundScoring })));
    showToast('Scoring copied to all categories');
  }
  return (
    <>
      {categories.map((category, index) => (
        <ScoringCard
          key={category.id ?? index}
          category={category}
          onChange={(roundScoring) => changeCategory(index, { roundScoring })}
          onCopyToAll={categories.length > 1 ? () => copyToAll(category) : undefined}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ rounds: { marginHorizontal: -spacing.lg } });
