/** The holder that stands for one of the client's entities. Sharing its id keeps it to one. */
export const holderForEntity = ({ id, clientId, legalName }) => ({
  id,
  clientId,
  holderType: 'entity',
  holderName: legalName,
  holderEntityId: id,
});
