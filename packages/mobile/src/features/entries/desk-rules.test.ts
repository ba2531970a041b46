import { buildDeskEntry } from '@/tests/entry-builders';
import { searchEntries } from './check-in-filters';
import { applyZoomChange } from './zoom';

const entries = [
  buildDeskEntry(2, 'Arjun Reddy'),
  buildDeskEntry(3, 'Arjun Reddy / Kiran Shetty', { categoryName: 'Open Doubles' }),
  buildDeskEntry(4, 'Omkar Lad'),
];

describe('applyZoomChange', () => {
  const frame = { width: 400, height: 800 };

  it('stops panning at the edge of the image', () => {
    expect(
      applyZoomChange({ scale: 1, x: 0, y: 0 }, { factor: 2, dx: 900, dy: -900 }, frame),
    ).toEqual({ scale: 2, x: 200, y: -400 });
  });

  it('does not shrink the image below its frame', () => {
    expect(
      applyZoomChange({ scale: 2, x: 200, y: 10 }, { factor: 0.1, dx: 0, dy: 0 }, frame),
    ).toEqual({ scale: 1, x: 0, y: 0 });
  });
});

describe('searchEntries', () => {
  it.each([
    ['reddy  ARJUN', [2, 3]],
    ['arjun doubles', [3]],
    ['#4', [4]],
    ['@kiran.shetty', [3]],
  ])('finds %j', (text, expectedNumbers) => {
    expect(searchEntries(entries, text).map(({ number }) => number)).toEqual(expectedNumbers);
  });
});
