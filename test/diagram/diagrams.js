import { readFileSync } from 'node:fs';
import { createInstance } from 'i18next';
import { buildDiagram } from '../../domain/diagram/diagram.js';
import { ownershipOn } from '../../domain/ownership/stakes.js';
import { diagramPalette } from '../../src/styles/diagramPalette.js';

const words = readFileSync(new URL('../../src/locales/en/diagram.json', import.meta.url));

const say = await createInstance().init({
  lng: 'en',
  resources: { en: { translation: JSON.parse(words) } },
  interpolation: { escapeValue: false },
});

export const diagramOf = (structure, rootId, options) =>
  buildDiagram(
    ownershipOn(structure, '2025-01-01'),
    { rootId, direction: 'holdings', depth: 6, ...options },
    say,
  );

export const paperOf = (diagram, more) => ({
  diagram,
  title: 'Alder Ltd.',
  subtitle: 'Holding diagram as of 1 January 2025',
  tables: [],
  notes: ['A note'],
  fileName: 'Alder',
  palette: diagramPalette,
  say,
  ...more,
});
