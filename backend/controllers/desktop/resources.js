import { z } from 'zod';
import { COLLECTIONS } from '../../../domain/records/collections.js';
import {
  calendarDate,
  count,
  countInText,
  email,
  flag,
  id,
  moment,
  oneOf,
  requiredText,
} from '../../../domain/validation.js';
import { DECISIONS, STEP_KINDS, STEP_STATUSES } from '../../../domain/workflow.js';
import { memberChangesSchema } from '../../services/accounts/memberService.js';
import { desktopName, POINTERS } from '../../services/desktop/refService.js';
import { clientSchema } from '../../services/records/clientService.js';
import { workflowSchema } from '../../services/workflows/workflowService.js';

// What the desktop system sends and gets back, made from the schemas that the app's own calls use.

export const ref = requiredText(200);

const mapFields = (shape, revise) => Object.fromEntries(Object.entries(shape).flatMap(revise));

const asSent = (fields, defaults = {}) =>
  mapFields(fields, ([field, schema]) => {
    const asRef = schema.safeParse(null).success ? ref.nullable() : ref;
    const sent = field in POINTERS ? asRef : schema;
    return [[desktopName(field), field in defaults ? sent.optional() : sent]];
  });

const asReturned = (fields) =>
  mapFields(fields, ([field, schema]) => [
    [field, schema],
    ...(field in POINTERS ? [[desktopName(field), ref.nullable()]] : []),
  ]);

const resource = ({ fields, defaults, alsoSent, alsoReturned, ...naming }) => ({
  ...naming,
  body: z.strictObject({ ...asSent(fields, defaults), ...alsoSent }),
  reply: z
    .looseObject({ id, ref: ref.nullable(), ...asReturned(fields), ...alsoReturned })
    .meta({ title: naming.title }),
});

const OVERWRITING = 'The version last seen. Needed only to write over an edit made elsewhere.';

const RECORD_DETAILS = {
  entities: { title: 'Entity' },
  officers: { title: 'Officer' },
  holders: { title: 'Holder' },
  shareClasses: { title: 'ShareClass' },
  shareTransactions: {
    title: 'ShareTransaction',
    alsoSent: {},
    returned: { voidReason: z.string().nullable() },
  },
  filings: { title: 'Filing' },
  documents: {
    title: 'Document',
    hasFile: true,
    alsoSent: { baseVersion: countInText.optional().describe(OVERWRITING) },
    returned: {
      fileVersion: count,
      fileName: z.string(),
      mimeType: z.string(),
      sha256: z.string(),
    },
  },
};

const recordResource = ([collection, { path, parent, fixed, editable, defaults }]) => {
  const { returned, ...details } = RECORD_DETAILS[collection];
  return resource({
    collection,
    path,
    parent,
    canDelete: Boolean(editable),
    fields: { [parent]: id, ...fixed, ...editable },
    defaults,
    alsoSent: { baseVersion: count.optional().describe(OVERWRITING) },
    alsoReturned: { ...returned, version: count, updatedAt: moment, deleted: flag },
    ...details,
  });
};

const DIRECTORY = [
  resource({
    title: 'Member',
    collection: 'users',
    path: '/members',
    fields: { email, ...memberChangesSchema.required({ displayName: true, role: true }).shape },
  }),
  resource({
    title: 'Client',
    collection: 'clients',
    path: '/clients',
    fields: { ...clientSchema.shape, contactEmail: email.nullish() },
  }),
  resource({
    title: 'Workflow',
    collection: 'workflows',
    path: '/workflows',
    fields: workflowSchema.shape,
  }),
];

const STEP = resource({
  title: 'Step',
  collection: 'workflowSteps',
  path: '/steps',
  alwaysHasRef: true,
  fields: {
    workflowId: id,
    documentId: id,
    assigneeId: id,
    kind: oneOf(STEP_KINDS),
    dueOn: calendarDate,
  },
  alsoReturned: {
    status: oneOf(STEP_STATUSES),
    decision: oneOf(DECISIONS).nullable(),
    comment: z.string().nullable(),
    decidedAt: moment.nullable(),
    decidedFileVersion: count.nullable().describe('The `fileVersion` that the attorney read.'),
    completedElsewhere: flag,
    withdrawnAt: moment.nullable(),
    comments: z.array(z.object({ id, authorName: z.string(), text: z.string(), at: moment })),
  },
});

/** By collection: its `title` and `path`, the `body` of a PUT, and the `reply`. */
export const RESOURCES = Object.fromEntries(
  [...DIRECTORY, ...Object.entries(COLLECTIONS).map(recordResource), STEP].map((described) => [
    described.collection,
    described,
  ]),
);
