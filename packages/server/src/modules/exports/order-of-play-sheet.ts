import { formatScoring, formatTime, indexById, isMatchResolved } from '@shuttle-adda/domain';
import { html, type Html } from '../../http/html';
import type { Schedule } from '../schedule/schedule.schemas';
import type { TournamentSnapshot } from './tournament-snapshot.service';

/** The matches on court, then the queue, then any that are past the end of the queue. */
export function renderOrderOfPlay(
  { tournament, drawnCategories, getEntryName }: TournamentSnapshot,
  schedule: Schedule,
): Html[] {
  const matchesById = indexById(
    drawnCategories.flatMap(({ matches }) => matches).filter((match) => !isMatchResolved(match)),
  );
  const courtsById = indexById(tournament.courts);
  const startTimesById = new Map(
    schedule.queue.map(({ matchId, estimatedStartAt }) => [matchId, estimatedStartAt]),
  );
  const orderedIds = new Set([
    ...schedule.currentMatchIds,
    ...startTimesById.keys(),
    ...matchesById.keys(),
  ]);

  const rows = [...orderedIds]
    .flatMap((matchId) => matchesById.get(matchId) ?? [])
    .map((match, index) => {
      const startTime = startTimesById.get(match.id);
      const timeText = schedule.currentMatchIds.includes(match.id)
        ? 'Now'
        : startTime && formatTime(new Date(startTime));
      return html`<tr>
        <td class="centre">${index + 1}</td>
        <td>${timeText ?? ''}</td>
        <td>${courtsById.get(match.courtId ?? '')?.name ?? ''}</td>
        <td>
          ${match.categoryName}<small>${match.name}</small
          ><small>${formatScoring(match.scoring)}</small>
        </td>
        <td>${getEntryName(match.entryA)}</td>
        <td>${getEntryName(match.entryB)}</td>
        <td></td>
      </tr>`;
    });
  if (rows.length === 0) return [];
  return [
    html`<h2>Order of play</h2>
      <p>Times are estimates.</p>
      <table>
        <thead>
          <tr>
            <th class="number">No.</th>
            <th class="time">About</th>
            <th class="time">Court</th>
            <th>Match</th>
            <th>Side A</th>
            <th>Side B</th>
            <th class="score">Score</th>
          </tr>
        </thead>
        ${rows}
      </table>`,
  ];
}
