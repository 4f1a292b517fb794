import common from './common.json';
import auth from './auth.json';
import bonuses from './bonuses.json';
import card from './card.json';
import contacts from './contacts.json';
import history from './history.json';
import home from './home.json';
import kyc from './kyc.json';
import location from './location.json';
import mobile from './mobile.json';
import notifications from './notifications.json';
import partners from './partners.json';
import payees from './payees.json';
import payments from './payments.json';
import profile from './profile.json';
import receipt from './receipt.json';
import support from './support.json';
import terminals from './terminals.json';
import topUp from './topUp.json';
import transactions from './transactions.json';
import transfer from './transfer.json';

export const en = {
  common,
  auth,
  bonuses,
  card,
  contacts,
  history,
  home,
  kyc,
  location,
  mobile,
  notifications,
  partners,
  payees,
  payments,
  profile,
  receipt,
  support,
  terminals,
  topUp,
  transactions,
  transfer,
};
