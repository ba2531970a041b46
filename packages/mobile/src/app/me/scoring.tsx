export { MatchesToScoreScreen as default } from '@/features/court-mode/matches-to-score-screen';
