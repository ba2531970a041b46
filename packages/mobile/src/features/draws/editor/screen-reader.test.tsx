import { applyDrawEdit, type Draw, type DrawEdit } from '@shuttle-adda/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  buildDraw,
  buildNamedEntries,
  buildUngeneratedDraw,
  mockDrawApi,
} from '@/tests/draw-builders';
import { mockApi } from '@/tests/mock-api';
import { renderScreen, signIn } from '@/tests/render-screen';
import { DrawEditorScreen } from './draw-editor-screen';

/** A button's accessible name, or another role with its name. */
type Control = string | { role: 'checkbox'; name: string };

interface EditCase {
  draw: Draw;
  controls: Control[];
  expectedFields?: object;
}

const POOLS = buildDraw(6);
const KNOCKOUT = buildDraw(4, 'knockout');
const POOLS_WITH_LATE_ENTRY = { ...POOLS, entries: buildDraw(7).entries };

const EDIT_CASES: Record<DrawEdit['type'], EditCase> = {
  generate: {
    draw: buildUngeneratedDraw(6),
    controls: ['Set seeds', 'Jai, not seeded', 'Rohit, not seeded', 'Preview draw', 'Save draw'],
    expectedFields: { seededEntryIds: ['entry-4', 'entry-2'] },
  },
  moveEntry: {
    draw: POOLS,
    controls: [
      'Options for Anil',
      'Move to another pool',
      'Pool B, Rohit, Imran, Yash',
      'Save move',
    ],
    expectedFields: { entryId: 'entry-5', poolIndex: 1 },
  },
  addPool: {
    draw: POOLS_WITH_LATE_ENTRY,
    controls: [
      'Add a pool',
      { role: 'checkbox', name: 'Omkar, Not in the draw' },
      'Continue with 1 entry',
      'Add pool',
    ],
    expectedFields: { entryIds: ['entry-7'] },
  },
  removePool: {
    draw: applyDrawEdit(POOLS, { type: 'addPool', entryIds: [] }),
    controls: ['Remove Pool C', 'Remove pool'],
    expectedFields: { poolIndex: 2 },
  },
  addToBracket: {
    draw: { ...KNOCKOUT, entries: buildDraw(5).entries },
    controls: ['Options for Anil', 'Add to the draw', 'Add to draw'],
    expectedFields: { entryId: 'entry-5' },
  },
  swapSlots: {
    draw: KNOCKOUT,
    controls: ['Options for Jai', 'Swap places', 'Imran, Semifinal 2', 'Save swap'],
    expectedFields: { firstSlotIndex: 1, secondSlotIndex: 3 },
  },
  markNoShow: {
    draw: POOLS,
    controls: ['Options for Anil', 'Mark as no-show', 'Mark no-show'],
    expectedFields: { entryId: 'entry-5' },
  },
  withdraw: {
    draw: POOLS,
    controls: ['Options for Anil', 'Withdraw', 'Withdraw entry'],
    expectedFields: { entryId: 'entry-5' },
  },
  reinstate: {
    draw: applyDrawEdit(POOLS, { type: 'markNoShow', entryId: 'entry-5' }),
    controls: ['Options for Anil', 'Clear no-show', 'Bring back in'],
    expectedFields: { entryId: 'entry-5' },
  },
  lock: { draw: POOLS, controls: ['Lock draw'] },
  unlock: { draw: { ...POOLS, isLocked: true }, controls: ['Unlock draw'] },
};

function openEditor(draw: Draw) {
  const entries = buildNamedEntries(draw.entries.length).map((entry, index) => ({
    ...entry,
    noShow: draw.entries[index].absence === 'noShow',
  }));
  signIn();
  mockDrawApi(draw, entries, { viewerRole: 'organiser' });
  renderScreen(<DrawEditorScreen categoryId="category-1" />);
}

// Role queries find only what the accessibility tree exposes.
async function activateControls(controls: Control[]) {
  for (const control of controls) {
    const { role, name } =
      typeof control === 'string' ? { role: 'button', name: control } : control;
    fireEvent.press(await screen.findByRole(role, { name }));
  }
}

describe('the draw editor with a screen reader', () => {
  it.each(Object.entries(EDIT_CASES))(
    'saves the edit %s without dragging',
    async (type, { draw, controls, expectedFields }) => {
      openEditor(draw);
      await activateControls(controls);
      await waitFor(() =>
        expect(mockApi({}).find(({ route }) => route.startsWith('PUT'))?.body).toEqual({
          version: 1,
          edit: { type, ...expectedFields },
        }),
      );
    },
  );

  it("reads an entry's number, pool and status together", async () => {
    openEditor(POOLS);
    const name = 'Anil, entry 5, Pool A, Not checked in';
    expect(await screen.findByRole('group', { name })).toBeOnTheScreen();
  });

  it('reads the knockout in words', async () => {
    openEditor(POOLS);
    const name = 'Pool A winner versus Pool B runner-up';
    expect(await screen.findByRole('group', { name })).toBeOnTheScreen();
  });

  it('exposes the selection for a new pool as a checked state', async () => {
    const name = 'Anil, Pool A';
    openEditor(POOLS);
    await activateControls(['Add a pool', { role: 'checkbox', name }]);
    expect(screen.getByRole('checkbox', { name })).toBeChecked();
  });
});
