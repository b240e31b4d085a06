import { compareNames } from '../../../domain/text.js';
import { updateFirm } from '../../services/accounts/firmService.js';
import { listEvents } from '../../services/portal/auditTrail.js';
import { readOverview } from '../../services/portal/overviewReads.js';
import { timeZoneName } from '../../services/portal/wording.js';
import { submit } from './forms.js';

const RECENT_EVENTS = 6;

export const overview = async ({ context, actor }, res) => {
  const [counts, { items }] = await Promise.all([
    readOverview(context, actor),
    listEvents(context, actor, {}),
  ]);
  res.render('firm/overview', { counts, list: { items: items.slice(0, RECENT_EVENTS) } });
};

export const settings = ({ actor }, res) => {
  // The list has one name for each zone, and the firm's may be another of them.
  const zones = new Set([...Intl.supportedValuesOf('timeZone'), 'UTC', actor.timeZone]);
  const timeZones = [...zones]
    .map((zone) => [zone, timeZoneName(zone)])
    .sort(([, a], [, b]) => compareNames(a, b));
  res.render('firm/settings', { timeZones });
};

export const saveSettings = submit(settings, async (tx, { actor, body }) => {
  await updateFirm(tx, actor, body);
  return { to: '/admin/settings', notice: 'Saved' };
});
