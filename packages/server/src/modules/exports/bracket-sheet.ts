import {
  formatGames,
  formatQualifier,
  formatRound,
  formatScoring,
  getKnockoutRound,
  resolveRoundScoring,
} from '@shuttle-adda/domain';
import { html, type Html } from '../../http/html';
import type { DrawnCategory, TournamentSnapshot } from './tournament-snapshot.service';

// A page holds 32 lines in its first column, which is five rounds.
const ROUNDS_PER_PAGE = 5;

interface BracketLine {
  text: string;
  score: string;
}

/** The lines of each column: the first-round slots, then the winners of each round. */
function buildColumns(
  { draw, matches }: DrawnCategory,
  { getEntryName }: TournamentSnapshot,
): BracketLine[][] {
  let column: (BracketLine | null)[] = draw.slots.map(
    (slot) =>
      slot && {
        text: [slot.qualifier && formatQualifier(slot.qualifier), getEntryName(slot.entryId)]
          .filter(Boolean)
          .join(' '),
        score: '',
      },
  );
  const columns = [column];
  while (column.length > 1) {
    const previousColumn = column;
    const round = getKnockoutRound(Math.log2(column.length) - 1);
    column = Array.from({ length: previousColumn.length / 2 }, (_, index) => {
      const [upper = null, lower = null] = previousColumn.slice(2 * index, 2 * index + 2);
      if (!upper || !lower) return upper ?? lower;
      const match = matches.find(
        (candidate) => candidate.round === round && candidate.order === index,
      );
      if (!match?.winner) return { text: '', score: '' };
      const score =
        match.status === 'walkover'
          ? 'Walkover'
          : formatGames(match.games, match.winner === match.entryA ? 'A' : 'B');
      return { text: getEntryName(match.winner), score };
    });
    columns.push(column);
  }
  return columns.map((lines) => lines.map((line) => line ?? { text: 'Bye', score: '' }));
}

function renderColumn(lines: BracketLine[], heading: Html): Html {
  const cells = lines.map(
    ({ text, score }) => html`<div class="line"><span>${text}</span><small>${score}</small></div>`,
  );
  return html`<div class="round">
    <h3>${heading}</h3>
    <div class="lines">${cells}</div>
  </div>`;
}

function renderBracket(drawn: DrawnCategory, snapshot: TournamentSnapshot): Html[] {
  const columns = buildColumns(drawn, snapshot);
  const renderHeading = (lineCount: number): Html => {
    if (lineCount === 1) return html`Champion`;
    const round = getKnockoutRound(Math.log2(lineCount) - 1);
    return html`${formatRound(round)}<small
        >${formatScoring(resolveRoundScoring(drawn.category.roundScoring, round))}</small
      >`;
  };

  const pages: Html[] = [];
  for (let firstIndex = 0; firstIndex < columns.length - 1; firstIndex += ROUNDS_PER_PAGE) {
    const pageColumns = columns.slice(firstIndex, firstIndex + ROUNDS_PER_PAGE + 1);
    const partCount = pageColumns.at(-1)?.length ?? 0;
    for (let partIndex = 0; partIndex < partCount; partIndex++) {
      const renderedColumns = pageColumns.map((lines) => {
        const lineCount = lines.length / partCount;
        return renderColumn(
          lines.slice(partIndex * lineCount, (partIndex + 1) * lineCount),
          renderHeading(lines.length),
        );
      });
      const partText = partCount > 1 ? `, part ${partIndex + 1} of ${partCount}` : '';
      pages.push(
        html`<section>
          <h2>${drawn.category.name} · Knockout${partText}</h2>
          <div class="bracket">${renderedColumns}</div>
        </section>`,
      );
    }
  }
  return pages;
}

export function renderBrackets(snapshot: TournamentSnapshot): Html[] {
  return snapshot.drawnCategories.flatMap((drawn) => renderBracket(drawn, snapshot));
}
