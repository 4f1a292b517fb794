import { formatPhoneNumber } from '../../utils/phone';

export const isMobilePayee = (payee) => payee.category === 'mobile';

export const describePayee = (payee) =>
  isMobilePayee(payee) ? formatPhoneNumber(payee.subscriber_no) : payee.biller.name;

export function openPayee(navigation, payee) {
  navigation.navigate(isMobilePayee(payee) ? 'MobileNumber' : 'Payee', { payeeId: payee.id });
}

export function openPayeeBill(navigation, { biller, subscriber_no: subscriberNo }) {
  navigation.navigate('BillerForm', { billerId: biller.id, subscriberNo });
}
