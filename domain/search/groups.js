/** The lists that a search fills, in the order that they are shown. */
export const SEARCH_GROUPS = ['client', 'entity', 'person', 'document', 'page'];

/** A document is found by its title, or by the words on a page. */
export const groupOf = (hit) => (hit.page ? 'page' : hit.kind);

/** How many hits of each group a search starts with, and how many each "more" adds. */
export const FIRST_HITS = 10;
export const FURTHER_HITS = 30;
