import { z } from 'zod';
import { countInText, id } from '../../../domain/validation.js';
import { readOne, readPage } from '../../services/desktop/firmReads.js';
import { linkRef, putByRef } from '../../services/desktop/putService.js';
import { removeByRef } from '../../services/desktop/recordWrites.js';
import { desktopName, idOfRef, resolveRefs } from '../../services/desktop/refService.js';
import { ref } from './resources.js';

export const pageQuery = z.object({ after: id.optional().describe('The last page’s `next`.') });

export const pageOf = (item) => z.object({ items: z.array(item), next: id.nullable() });

/** For an operation that calls `act(context, actor, id, input)` on what its path names. */
export const actingOn = ({ collection, reply }, act) => ({
  reply,
  run: async (context, { actor, params: { ref: named, ...otherParams }, body }) => {
    const recordId = await idOfRef(context, actor, collection, named);
    await act?.(context, actor, recordId, { ...otherParams, ...body });
    return readOne(context, actor, collection, recordId);
  },
});

/** The calls that every resource has. */
export const resourceOperations = (resource) => {
  const { title, collection, path, parent, body, reply, hasFile } = resource;
  return [
    {
      name: `list${title}Records`,
      method: 'get',
      path,
      summary: 'List, with or without a reference',
      query: pageQuery.extend(parent ? { [desktopName(parent)]: ref } : {}),
      reply: pageOf(reply),
      run: async (context, { actor, query }) =>
        readPage(context, actor, collection, await resolveRefs(context, actor, query)),
    },
    {
      name: `read${title}`,
      method: 'get',
      path: `${path}/:ref`,
      summary: 'Read one',
      ...actingOn(resource),
    },
    {
      name: `put${title}`,
      method: 'put',
      path: `${path}/:ref`,
      summary: 'Create or update. A repeat changes nothing.',
      body,
      hasFile,
      reply,
      run: (tx, { actor, params, body: fields, upload }) =>
        putByRef(tx, actor, collection, params.ref, { ...fields, upload }),
    },
    !resource.alwaysHasRef && {
      name: `link${title}`,
      method: 'put',
      path: `${path}/:ref/link`,
      summary: 'Give a reference to one that was made on a tablet or in the portal',
      body: z.strictObject({ id }),
      reply,
      run: (tx, { actor, params, body: target }) =>
        linkRef(tx, actor, collection, params.ref, target.id),
    },
    resource.canDelete && {
      name: `delete${title}`,
      method: 'delete',
      path: `${path}/:ref`,
      summary: 'Hide one. A later PUT restores it.',
      query: z.object({
        baseVersion: countInText.optional().describe('Needed if someone else has restored it.'),
      }),
      reply,
      run: (tx, { actor, params, query }) =>
        removeByRef(tx, actor, collection, params.ref, query.baseVersion),
    },
  ].filter(Boolean);
};
