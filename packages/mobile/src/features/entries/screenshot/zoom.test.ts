import { applyZoomChange } from './zoom';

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
