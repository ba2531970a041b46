import { formatDate, formatDateRange, formatTime, getIndiaDate } from '@shuttle-adda/domain';
import type { Context } from '../../context';
import { html, type Html } from '../../http/html';
import type { FileResponse } from '../../http/route';
import { getSchedule } from '../schedule/schedule.service';
import { renderBrackets } from './bracket-sheet';
import type { SheetName } from './exports.schemas';
import { renderOrderOfPlay } from './order-of-play-sheet';
import { renderPools } from './pool-sheet';
import { SHEET_STYLES } from './sheet-styles';
import { loadSnapshot, type TournamentSnapshot } from './tournament-snapshot.service';

async function renderSections(
  context: Context,
  snapshot: TournamentSnapshot,
  sheet: SheetName,
): Promise<Html[]> {
  if (sheet === 'pools') return renderPools(snapshot);
  if (sheet === 'brackets') return renderBrackets(snapshot);
  return renderOrderOfPlay(snapshot, await getSchedule(context, snapshot.tournament.id));
}

/** A sheet goes on the hall's wall, so it shows a guest's view whoever prints it. */
export async function renderSheet(
  context: Context,
  tournamentId: string,
  sheet: SheetName,
): Promise<FileResponse> {
  const snapshot = await loadSnapshot(context, null, tournamentId);
  const sections = await renderSections(context, snapshot, sheet);
  const { name, startDate, endDate, venue } = snapshot.tournament;
  const now = context.clock.now();
  const page = html`<!doctype html>
    <html lang="en-IN">
      <head>
        <meta charset="utf-8" />
        <title>${name}</title>
        <style>
          ${SHEET_STYLES}
        </style>
      </head>
      <body>
        <header>
          <div>
            <h1>${name}</h1>
            <p>${formatDateRange(startDate, endDate)} · ${venue.name}</p>
          </div>
          <small>Shuttle Adda · as of ${formatDate(getIndiaDate(now))}, ${formatTime(now)}</small>
        </header>
        ${sections.length > 0 ? sections : html`<h2>Nothing to print here yet.</h2>`}
      </body>
    </html>`;
  return { content: page.markup };
}
