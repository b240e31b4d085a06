import { COLLECTIONS } from '../records/collections.js';
import {
  addressCells,
  countCells,
  dateCells,
  nameCells,
  placeCells,
  yearEndCells,
} from './cells.js';
import { holderTypeCells, roleCells, statusCells, typeCells, votingCells } from './choices.js';

const { entities, officers, holders, shareClasses } = COLLECTIONS;

const ENTITY = {
  title: 'Entity',
  alsoTitled: 'entity name, legal name, legal entity, company, company name, corporation, issuer',
  cells: nameCells,
  schema: entities.editable.legalName,
  example: 'Alder Mills Inc.',
};

/**
 * What a sheet can list. Each column, under its field's name, has:
 *
 *   title, alsoTitled  its heading in the template, and the others that people give it
 *   cells              makes the reader of its cells
 *   schema             the record's own rule for free text
 *   optional           whether the column, or a cell of it, may be left out
 *   alsoBlank          words that mean an empty cell
 */
export const KINDS = {
  entities: {
    title: 'Entities',
    columns: {
      legalName: {
        ...ENTITY,
        title: 'Legal name',
        alsoTitled: `name, entity, entity name, legal entity, legal entity name, company,
          company name, subsidiary, subsidiary name, name of subsidiary`,
      },
      jurisdiction: {
        title: 'Jurisdiction',
        alsoTitled: `jurisdiction of incorporation, jurisdiction of formation, incorporated in,
          jurisdiction of organization, place of incorporation, location of incorporation,
          state of incorporation, state of formation, country of incorporation`,
        cells: placeCells,
        example: 'Delaware',
      },
      type: {
        title: 'Type',
        alsoTitled: 'entity type, type of entity, company type, legal form',
        cells: typeCells,
        optional: true,
        example: 'Corporation',
      },
      status: {
        title: 'Status',
        alsoTitled: 'entity status, company status',
        cells: statusCells,
        optional: true,
        example: 'Active',
      },
      incorporatedOn: {
        title: 'Incorporated on',
        alsoTitled: `incorporated, incorporation date, date of incorporation, date incorporated,
          formed on, formation date, date of formation`,
        cells: dateCells,
        optional: true,
        example: '14 March 2019',
      },
      registeredOffice: {
        title: 'Registered office',
        alsoTitled: 'registered address, registered office address',
        cells: addressCells,
        schema: entities.editable.registeredOffice,
        optional: true,
        example: '12 Mill Street, Dover',
      },
      fiscalYearEnd: {
        title: 'Fiscal year end',
        alsoTitled: 'financial year end, year end, FYE',
        cells: yearEndCells,
        optional: true,
        example: '31 December',
      },
    },
  },

  officers: {
    title: 'Officers',
    problems: officers.problems,
    columns: {
      entity: ENTITY,
      personName: {
        title: 'Name',
        alsoTitled: 'person, full name, officer, officer name',
        cells: nameCells,
        schema: officers.editable.personName,
        example: 'Maya Okafor',
      },
      role: {
        title: 'Role',
        alsoTitled: 'position, office, title',
        cells: roleCells,
        example: 'Director',
      },
      startOn: {
        title: 'Start date',
        alsoTitled: `start, started, started on, from, appointed, appointed on, date appointed,
          appointment date, date of appointment`,
        cells: dateCells,
        example: '14 March 2019',
      },
      endOn: {
        title: 'End date',
        alsoTitled: `end, ended, ended on, to, until, ceased, ceased on, date ceased, resigned,
          resigned on, date resigned, resignation date, date of resignation, termination date`,
        cells: dateCells,
        optional: true,
        alsoBlank: /^(present|current|ongoing|to date)$/i,
        example: '30 June 2023',
      },
    },
  },

  shareholdings: {
    title: 'Shareholdings',
    columns: {
      entity: ENTITY,
      shareClass: {
        title: 'Class',
        alsoTitled: 'class name, class of shares',
        cells: nameCells,
        schema: shareClasses.editable.name,
        example: 'Common',
      },
      votingRights: { title: 'Voting', cells: votingCells, example: 'Yes' },
      holderName: {
        title: 'Holder',
        alsoTitled: 'shareholder, shareholder name, stockholder, registered holder, owner',
        cells: nameCells,
        schema: holders.editable.holderName,
        example: 'Alder Holdings Ltd.',
      },
      shares: {
        title: 'Shares',
        alsoTitled: 'number of shares, no. of shares, # of shares, shares held, units',
        cells: countCells,
        example: '1,000',
      },
      asOf: {
        title: 'As of',
        alsoTitled: 'as of date, as at, date, effective on, effective date',
        cells: dateCells,
        example: '14 March 2019',
      },
      holderType: {
        title: 'Holder type',
        alsoTitled: 'shareholder type',
        cells: holderTypeCells,
        optional: true,
        example: 'Entity',
      },
      votesPerShare: { title: 'Votes per share', cells: countCells, optional: true, example: '1' },
    },
  },
};

export const columnsOf = (kind) =>
  Object.entries(KINDS[kind].columns).map(([field, column]) => ({ field, ...column }));
