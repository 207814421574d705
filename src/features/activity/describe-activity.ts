import type { Formatter } from '@/lib/formatter';
import type { Catalog } from '@/locales/catalogs';

import { findByKey, getNewText, type Activity } from './diff';

interface SentenceContext {
  activity: Activity;
  actor: string;
  label: string;
  text: Catalog['activity'];
  format: Formatter;
}

type SentenceBuilder = (context: SentenceContext) => string;

const describeMember: SentenceBuilder = ({ activity, actor, label, text: { member } }) => {
  const isSelf = activity.actor_id === activity.entity_id;
  const status = getNewText(activity, 'status');
  switch (activity.action) {
    case 'create':
      return (status === 'invited' ? member.invite : member.create)(actor, label);
    case 'delete':
      return isSelf ? member.deleteAccount : member.revoke(actor, label);
    case 'status':
      if (isSelf && status !== 'deactivated') return member.join(label);
      if (status === '') return member.update(actor, label);
      return (status === 'deactivated' ? member.deactivate : member.reactivate)(actor, label);
    default:
      return isSelf ? member.updateSelf(actor) : member.update(actor, label);
  }
};

const describeCustomer: SentenceBuilder = ({ activity: { action, diff }, actor, label, text: { customer } }) => {
  if (action === 'create') return customer.create(actor, label);
  if (!diff.archived) return customer.update(actor, label);
  return (diff.archived.after ? customer.archive : customer.restore)(actor, label);
};

const describeVehicle: SentenceBuilder = ({ activity: { action, diff }, actor, label, text: { vehicle } }) => {
  if (action === 'create') return vehicle.create(actor, label);
  if (!diff.active) return vehicle.update(actor, label);
  return (diff.active.after ? vehicle.reactivate : vehicle.deactivate)(actor, label);
};

const describeQuotation: SentenceBuilder = ({ activity, actor, label, text: { quotation } }) => {
  if (activity.action === 'create') return quotation.create(actor, label);
  return (findByKey(quotation.statuses, getNewText(activity, 'status')) ?? quotation.update)(actor, label);
};

const describeTrip: SentenceBuilder = ({ activity, actor, label, text: { trip } }) => {
  const { diff } = activity;
  const describeStatus = findByKey(trip.statuses, getNewText(activity, 'status'));
  if (activity.action === 'create') return trip.create(actor, label);
  if (describeStatus) return describeStatus(actor, label);
  if (diff.driver_id || diff.vehicle_id) return trip.reassign(actor, label);
  if (diff.start_odo || diff.end_odo) return trip.correctOdometer(actor, label);
  return (diff.agreed_amount ? trip.reprice : trip.update)(actor, label);
};

const describeEntry: SentenceBuilder = ({ activity, actor, label, text: { entry }, format }) => {
  if (activity.action === 'update') return entry.attachPhoto(actor, label);
  const describeRejectedStatus = findByKey(entry.rejectStatuses, getNewText(activity, 'status'));
  if (activity.action === 'reject' && describeRejectedStatus) return describeRejectedStatus(actor, label);

  const amount = format.shortMoney(getNewText(activity, 'amount') || 0);
  const subject = findByKey(entry.subjects, getNewText(activity, 'type'))?.(amount) ?? entry.otherSubject;
  if (activity.action === 'reject') {
    return (activity.diff.void_reason ? entry.rejectVoid : entry.reject)(actor, subject, label);
  }
  return (activity.action === 'void' ? entry.void : entry.create)(actor, subject, label);
};

const describeCashTransfer: SentenceBuilder = ({ activity, actor, text: { cashTransfer }, format }) => {
  const sentences = activity.action === 'void' ? cashTransfer.void : cashTransfer.create;
  const describe = findByKey(sentences, getNewText(activity, 'type')) ?? sentences.adjustment;
  const formatAmount = describe === sentences.adjustment ? format.signedMoney : format.shortMoney;
  return describe(actor, getNewText(activity, 'member'), formatAmount(getNewText(activity, 'amount') || 0));
};

const SENTENCE_BUILDERS: Record<Activity['entity'], SentenceBuilder> = {
  organization: ({ activity, actor, label, text: { organization } }) =>
    activity.action === 'create' ? organization.create(actor, label) : organization.update(actor),
  member: describeMember,
  customer: describeCustomer,
  vehicle: describeVehicle,
  rate: ({ activity, actor, label, text: { rate } }) => (findByKey(rate, activity.action) ?? rate.update)(actor, label),
  quotation: describeQuotation,
  trip: describeTrip,
  entry: describeEntry,
  cash_transfer: describeCashTransfer,
  invoice: ({ activity, actor, label, text: { invoice } }) =>
    (activity.action === 'create' ? invoice.create : invoice.credit)(actor, label),
};

/** Says in one sentence who did what to which record. */
export function describeActivity(activity: Activity, { activity: text }: Catalog, format: Formatter): string {
  const actor = activity.actor_name ?? text.system;
  return SENTENCE_BUILDERS[activity.entity]({ activity, actor, label: activity.entity_label, text, format });
}
