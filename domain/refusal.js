/** A request that the rules turn down. Its message is written for the person who made it. */
export class Refusal extends Error {
  constructor(code, message, details = {}) {
    super(message);
    this.name = 'Refusal';
    this.code = code;
    Object.assign(this, details);
  }

  toJSON() {
    const { code, message, fields, current } = this;
    return { code, message, fields, current };
  }
}

/** `fields` maps each field's name to what is wrong with it. */
export const invalid = (fields, code = 'invalid') =>
  new Refusal(code, Object.values(fields)[0], { fields });

export const notFound = () =>
  new Refusal('not_found', 'This record does not exist, or you no longer have access to it');

export const forbidden = (message = 'You have read-only access to this client') =>
  new Refusal('forbidden', message);

export const sessionEnded = () =>
  new Refusal('unauthenticated', 'Your session has ended. Sign in again.');

export const versionConflict = (current) =>
  new Refusal('version_conflict', 'Someone else changed this record first', { current });

export const entityDeleted = () =>
  new Refusal('entity_deleted', 'This entity was deleted. An administrator can restore it.');

export const idTaken = () => new Refusal('id_taken', 'A record already has this id');
