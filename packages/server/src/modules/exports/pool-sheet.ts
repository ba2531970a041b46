import { formatGames, formatScoring, resolveRoundScoring } from '@shuttle-adda/domain';
import { html, type Html } from '../../http/html';
import type { PoolRecord } from '../draws/draws.schemas';
import type { DrawnCategory, TournamentSnapshot } from './tournament-snapshot.service';

function renderPool(
  { category, matches, standings }: DrawnCategory,
  pool: PoolRecord,
  { getEntryName }: TournamentSnapshot,
): Html {
  const poolMatches = matches.filter((match) => match.poolId === pool.id);

  function renderCell(rowEntryId: string, columnEntryId: string): Html {
    if (rowEntryId === columnEntryId) return html`<td class="unused"></td>`;
    const match = poolMatches.find(
      ({ entryA, entryB }) =>
        [entryA, entryB].includes(rowEntryId) && [entryA, entryB].includes(columnEntryId),
    );
    return html`<td class="centre">
      ${match?.winner ? formatGames(match.games, match.entryA === rowEntryId ? 'A' : 'B') : ''}
    </td>`;
  }

  function renderPlacing(entryId: string): Html {
    const table = standings.pools.find(({ poolIndex }) => poolIndex === pool.index);
    const finalRows = table?.unresolvedMatchCount === 0 ? table.rows : [];
    const rowIndex = finalRows.findIndex((row) => row.entryId === entryId);
    const row = finalRows[rowIndex];
    return html`<td class="centre">${row?.wins ?? ''}</td>
      <td class="centre">${row ? rowIndex + 1 : ''}</td>`;
  }

  const getNumber = (entryId: string | null): number => pool.entryIds.indexOf(entryId ?? '') + 1;
  const orderOfPlay = poolMatches.map(
    (match) => `${getNumber(match.entryA)} v ${getNumber(match.entryB)}`,
  );
  const rows = pool.entryIds.map(
    (entryId) =>
      html`<tr>
        <td>${getNumber(entryId)}. ${getEntryName(entryId)}</td>
        ${pool.entryIds.map((otherId) => renderCell(entryId, otherId))} ${renderPlacing(entryId)}
      </tr>`,
  );
  return html`<section>
    <h2>${category.name} · ${pool.name}</h2>
    <p>
      ${formatScoring(resolveRoundScoring(category.roundScoring, 'groups'))}. Order of play:
      ${orderOfPlay.join(', ')}.
    </p>
    <table class="pool">
      <tr>
        <th class="name">Entry</th>
        ${pool.entryIds.map((entryId) => html`<th>${getNumber(entryId)}</th>`)}
        <th class="narrow">Wins</th>
        <th class="narrow">Place</th>
      </tr>
      ${rows}
    </table>
  </section>`;
}

/** A cross table for each pool, with room to write the results that are still to come. */
export function renderPools(snapshot: TournamentSnapshot): Html[] {
  return snapshot.drawnCategories.flatMap((drawn) =>
    drawn.draw.pools.map((pool) => renderPool(drawn, pool, snapshot)),
  );
}
