import {
  getOpposingSide,
  SIDES,
  type MatchLog,
  type PlayerIndex,
  type Side,
} from '@shuttle-adda/domain';
import { useState, type ReactElement } from 'react';
import { Chip } from '@/components/chip';
import { Field } from '@/components/form/field';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { isDoubles } from './court-labels';
import { recordEvent } from './record-event';

interface CourtPlayer {
  side: Side;
  index: PlayerIndex;
  name: string;
}

function listPlayers(log: MatchLog, side: Side): CourtPlayer[] {
  return log.playerNames[side].map((name, index) => ({ side, name, index: index === 0 ? 0 : 1 }));
}

interface PlayerChoiceProps {
  label: string;
  players: CourtPlayer[];
  selectedPlayer?: CourtPlayer | null;
  onSelect: (player: CourtPlayer) => void;
}

function PlayerChoice({
  label,
  players,
  selectedPlayer,
  onSelect,
}: PlayerChoiceProps): ReactElement {
  return (
    <Field label={label}>
      <Row isWrapping role="radiogroup" aria-label={label}>
        {players.map((player) => (
          <Chip
            key={player.side + player.index}
            title={player.name}
            label={`${label}: ${player.name}`}
            isSelected={
              player.side === selectedPlayer?.side && player.index === selectedPlayer.index
            }
            onPress={() => onSelect(player)}
          />
        ))}
      </Row>
    </Field>
  );
}

/** One tap in singles and two in doubles, so that the players are not kept waiting. */
export function ServiceSheet({
  log,
  onClose,
}: {
  log: MatchLog;
  onClose: () => void;
}): ReactElement {
  const [server, setServer] = useState<CourtPlayer | null>(null);

  function saveService(
    { side, index: serverIndex }: CourtPlayer,
    receiverIndex: PlayerIndex,
  ): void {
    recordEvent(log, { type: 'service', side, serverIndex, receiverIndex });
    onClose();
  }

  return (
    <Sheet
      title="Who serves next?"
      subtitle="Optional. You can score without it."
      onClose={onClose}
    >
      <PlayerChoice
        label="Server"
        players={SIDES.flatMap((side) => listPlayers(log, side))}
        selectedPlayer={server}
        onSelect={(player) => (isDoubles(log) ? setServer(player) : saveService(player, 0))}
      />
      {server && (
        <PlayerChoice
          label="Receiver"
          players={listPlayers(log, getOpposingSide(server.side))}
          onSelect={(receiver) => saveService(server, receiver.index)}
        />
      )}
    </Sheet>
  );
}
