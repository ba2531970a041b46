import {
  formatScoring,
  resolveRoundScoring,
  type Round,
  type RoundScoring,
  type Scoring,
} from '@shuttle-adda/domain';
import { listPossibleRounds } from '@/features/tournaments/scoring-summary';
import type { WizardCategory } from './wizard-form';

export const DEFAULT_ROUND_SCORING: RoundScoring[] = [
  { round: 'groups', bestOf: 1, points: 21 },
  { round: 'quarterfinal', bestOf: 3, points: 21 },
];

export const SCORING_PRESETS: { label: string; value: RoundScoring[] }[] = [
  { label: 'Best of 3 from the quarterfinals', value: DEFAULT_ROUND_SCORING },
  { label: 'One game to 21', value: [{ round: 'final', bestOf: 1, points: 21 }] },
  { label: 'Best of 3 to 21', value: [{ round: 'final', bestOf: 3, points: 21 }] },
  { label: 'BWF 3×15', value: [{ round: 'final', bestOf: 3, points: 15, cap: 21 }] },
];

function getSettingsKey(settings: RoundScoring[]): string {
  return settings.map((setting) => `${setting.round}: ${formatScoring(setting)}`).join();
}

export function findPreset(settings: RoundScoring[]): RoundScoring[] | undefined {
  return SCORING_PRESETS.find(({ value }) => getSettingsKey(value) === getSettingsKey(settings))
    ?.value;
}

/** Gives every round a setting of its own, so that the change reaches no neighbouring round. */
export function changeRoundScoring(
  category: WizardCategory,
  changedRound: Round,
  scoring: Scoring,
): RoundScoring[] {
  return listPossibleRounds(category).map((round) => ({
    round,
    ...(round === changedRound ? scoring : resolveRoundScoring(category.roundScoring, round)),
  }));
}
