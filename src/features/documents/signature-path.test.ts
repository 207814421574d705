import { extendStroke, MAX_SIGNATURE_LENGTH, startStroke } from './signature-path';

it('scales touches from the pad to the signature box', () => {
  const path = startStroke('', { x: 10, y: 20 }, 300);

  expect(extendStroke(path, { x: 150.2, y: 60 }, 300)).toBe('M20 40L20 40L300 120');
});

it('keeps a stroke that leaves the pad inside the box', () => {
  expect(extendStroke('M0 0L5 5', { x: -30, y: 900 }, 300)).toBe('M0 0L5 5L0 240');
});

it('adds nothing while the finger rests on one point', () => {
  expect(extendStroke('M0 0L20 40', { x: 10, y: 20 }, 300)).toBe('M0 0L20 40');
});

it('stays within the length that the API accepts', () => {
  let path = startStroke('', { x: 0, y: 0 }, 600);
  for (let index = 0; index < 5000; index += 1) path = extendStroke(path, { x: index % 600, y: 100 }, 600);

  expect(path.length).toBeLessThanOrEqual(MAX_SIGNATURE_LENGTH);
});
