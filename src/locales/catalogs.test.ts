import { catalogs } from './catalogs';

const PLACEHOLDER = /<\w+>/g;

function listEntries(node, path = []) {
  if (typeof node !== 'object') return [[path.join('.'), node]];
  return Object.entries(node).flatMap(([key, child]) => listEntries(child, [...path, key]));
}

/** Returns the text of an entry, with a distinct placeholder for each parameter. */
function renderEntry([path, entry]) {
  if (typeof entry === 'string') return entry;
  if (!path.startsWith('errors.codes.')) return entry('<first>', '<second>', '<third>', '<fourth>');
  const errorParameters = new Proxy({}, { get: (_, name) => `<${String(name)}>` });
  return String(entry(errorParameters, { dateTime: String, distance: String, money: String }));
}

function mapPlaceholdersByPath(catalog) {
  const functionEntries = listEntries(catalog).filter(([, entry]) => typeof entry === 'function');
  return Object.fromEntries(functionEntries.map((entry) => [entry[0], renderEntry(entry).match(PLACEHOLDER)?.sort()]));
}

describe('the Hindi catalog', () => {
  it('shows every parameter that the English text shows', () => {
    expect(mapPlaceholdersByPath(catalogs.hi)).toEqual(mapPlaceholdersByPath(catalogs.en));
  });

  it('writes numbers in Latin digits', () => {
    const texts = listEntries(catalogs.hi).map(renderEntry);

    expect(texts.filter((text) => /[०-९]/.test(text))).toEqual([]);
  });
});
