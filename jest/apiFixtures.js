import { buildTransaction } from './transactions';

const TIMESTAMP = '2027-01-10T07:05:00Z';
const MONTH = '2027-01';
const PHONE = '+994505550101';
const FULL_NAME = 'Aysel Məmmədova';

export const SESSION = {
  state: 'unlocked',
  user_id: 'user-1',
  phone: PHONE,
  has_recent_sms_verification: true,
  is_trusted: true,
  first_name: 'Aysel',
  biometric_enabled: false,
  lockout_seconds: 0,
  requires_recovery: false,
};

const TRANSACTIONS = [
  buildTransaction(),
  buildTransaction({
    id: 'transaction-2',
    type: 'p2p_in',
    is_credit: true,
    counterparty: 'Murad Ə.',
    merchant_category: 'other',
    biller_id: null,
    biller_category: null,
    cashback_minor: 0,
    gb_earned_mb: 0,
    cashback_rate_bp: 0,
  }),
];

const AZERISIQ = {
  id: 'azerisiq',
  name: 'Azərişıq',
  category: 'utilities',
  mode: 'debt',
  utility_kind: 'electricity',
  description: { az: 'Elektrik', ru: 'Электричество', en: 'Electricity' },
  identifier_label: { az: 'Abunəçi kodu', ru: 'Код абонента', en: 'Subscriber code' },
  identifier_pattern: '^[0-9]{7}$',
  identifier_example: '1234567',
  has_amount_due: true,
  supports_autopay: true,
  min_amount_minor: 100,
  max_amount_minor: 100_000,
};
const BAKCELL = {
  ...AZERISIQ,
  id: 'bakcell',
  name: 'Bakcell',
  category: 'mobile',
  mode: 'prepaid',
  utility_kind: null,
  has_amount_due: false,
};

const BILL_PAYEE = {
  id: 'payee-1',
  nickname: 'Home',
  category: 'utilities',
  biller: AZERISIQ,
  subscriber_no: '1234567',
  last_paid_at: null,
  last_amount_minor: null,
  autopay: false,
  autopay_day: null,
  autopay_max_minor: null,
  autopay_next_run_at: null,
  last_autopay: null,
};
const MOBILE_PAYEE = {
  ...BILL_PAYEE,
  id: 'payee-2',
  nickname: 'Ana',
  category: 'mobile',
  biller: BAKCELL,
  subscriber_no: '+994555550142',
  last_paid_at: TIMESTAMP,
  last_amount_minor: 1000,
};
const OWN_NUMBER = {
  phone: PHONE,
  is_own: true,
  operator_id: 'bakcell',
  last_amount_minor: null,
  payee_id: null,
  nickname: null,
};

const TICKET = {
  id: 'ticket-1',
  reference: 'S-1042',
  status: 'answered',
  subject: 'Where is my top-up?',
  preview: 'It has arrived.',
  last_sender: 'agent',
  last_message_at: TIMESTAMP,
  unread_count: 0,
};
const BONUS_CAPS = { cashback_cap_minor: 3000, gb_cap_mb: 10_000 };
const QUOTE = {
  amount_minor: 1000,
  fee_minor: 0,
  total_minor: 1000,
  balance_after_minor: 24_000,
  earning: { cashback_minor: 0, gb_earned_mb: 0, is_cashback_capped: false },
  refusal: null,
};

/** The `mockApi` routes of one customer. Zeros and nulls are included, since screens must hide them. */
export const CUSTOMER_ROUTES = {
  'GET /account': {
    balance_minor: 25_000,
    currency: 'AZN',
    holder: {
      id: 'user-1',
      phone: PHONE,
      first_name: 'Aysel',
      full_name: FULL_NAME,
      language: 'en',
      kyc_status: 'approved',
      created_at: TIMESTAMP,
    },
    card: {
      masked_pan: '•••• 4821',
      expiry: '01/31',
      holder_name: 'AYSEL MAMMADOVA',
      status: 'active',
      wallet_added: false,
      online_enabled: true,
      contactless_enabled: true,
    },
    bonuses: { month: MONTH, cashback_minor: 10, gb_mb: 0, ...BONUS_CAPS },
    recent_transactions: TRANSACTIONS,
    unread_notification_count: 0,
  },
  'GET /account/closure': {
    blockers: ['positive_balance'],
    balance_minor: 25_000,
    pending_transaction_count: 0,
    forfeited_cashback_minor: 10,
    forfeited_gb_mb: 0,
  },
  'GET /billers': { items: [AZERISIQ, BAKCELL] },
  'GET /billers/azerisiq/due': {
    subscriber_no: '1234567',
    holder_name: 'Aysel M.',
    due_minor: 1840,
  },
  'GET /bonuses': {
    months: [
      {
        month: MONTH,
        status: 'accruing',
        payout_date: '2027-02-01',
        eligible_spend_minor: 1000,
        cashback_minor: 10,
        paid_minor: 0,
        payout_transaction_id: null,
        gb_mb: 0,
        data_status: null,
        categories: [{ category: 'mobile', cashback_minor: 10, spend_minor: 1000 }],
      },
    ],
    rules: {
      ...BONUS_CAPS,
      data_step_minor: 1000,
      data_step_mb: 100,
      online_rate_bp: 100,
      rates: [
        { category: 'supermarket', rate_bp: 500 },
        { category: 'other', rate_bp: 0 },
      ],
    },
  },
  'GET /kyc/status': {
    status: 'none',
    reason: null,
    attempts_left: 3,
    requires_support: false,
    requires_selfie: false,
    details: {
      doc_type: 'id_card',
      doc_number: 'AA1234567',
      personal_code: '5ABC123',
      first_name: 'Aysel',
      last_name: 'Məmmədova',
      birth_date: '1994-03-08',
    },
    photos: ['id_front', 'id_back', 'selfie'].map((kind) => ({
      kind,
      is_uploaded: false,
      was_rejected: false,
    })),
  },
  'GET /mobile-numbers': { items: [OWN_NUMBER] },
  'GET /mobile-numbers/lookup': OWN_NUMBER,
  'GET /notifications': {
    items: [
      {
        id: 'notification-1',
        kind: 'transfer_received',
        tone: 'success',
        title: 'Money received',
        body: 'Murad Ə. sent you 10.00 ₼',
        target: 'transaction',
        target_id: 'transaction-2',
        created_at: TIMESTAMP,
        is_read: true,
      },
    ],
    next_cursor: null,
  },
  'GET /partners': {
    example_amount_minor: 5000,
    highest_base_rate_bp: 500,
    items: [
      {
        id: 'partner-1',
        name: 'Nar Market',
        category: 'supermarket',
        rate_bp: 700,
        base_rate_bp: 500,
        example_minor: 350,
        branches: [['Sülh küç. 1', 'Səbail', 40.37, 49.84, 0, 0]],
      },
    ],
  },
  'GET /partners/partner-1/earnings': {
    purchase_count: 0,
    earned_minor: 0,
    cashback_left_minor: 2990,
  },
  'GET /payees': { items: [BILL_PAYEE, MOBILE_PAYEE] },
  'GET /profile': {
    language: 'en',
    findable: true,
    phone: PHONE,
    full_name: FULL_NAME,
    birth_date: '1994-03-08',
    doc_type: 'id_card',
    masked_doc_number: 'AA•••••67',
    masked_personal_code: '5••••23',
    kyc_status: 'approved',
    biometric_enabled: false,
    terms_version: '2027-01',
    created_at: TIMESTAMP,
  },
  'GET /recipients/recent': [
    { id: 'user-2', masked_name: 'Murad Ə.', masked_phone: '+994 55 ••• •• 42' },
  ],
  'GET /recovery': { status: 'none', reason: null, attempts_left: 3, requires_support: false },
  'GET /saved-cards': [
    { id: 'card-1', purpose: 'topup', masked_pan: '•••• 1111', label: null, created_at: TIMESTAMP },
  ],
  'GET /saved-partners': { partner_ids: [] },
  'GET /support/tickets': { items: [TICKET] },
  'GET /support/tickets/ticket-1': {
    ...TICKET,
    transaction: null,
    messages: [
      {
        id: 'message-1',
        idempotency_key: 'key-1',
        sender: 'agent',
        agent_name: 'Leyla',
        text: TICKET.preview,
        created_at: TIMESTAMP,
      },
    ],
  },
  'GET /terminals': {
    items: [
      {
        id: 'terminal-1',
        name: 'Sahil metro',
        address: 'Bülbül pr. 2',
        district: 'Səbail',
        lat: 40.37,
        lng: 49.84,
      },
    ],
    min_amount_minor: 100,
    max_amount_minor: 100_000,
  },
  'GET /topups/options': {
    min_amount_minor: 100,
    max_amount_minor: 100_000,
    fee_minor: 0,
    last_saved_card_id: 'card-1',
    unfinished_topup: null,
  },
  'GET /topups/transaction-3': {
    transaction: buildTransaction({
      id: 'transaction-3',
      type: 'topup_card',
      status: 'pending',
      is_credit: true,
    }),
    challenge_url: 'https://bank.test/challenge',
  },
  'GET /transactions': { items: TRANSACTIONS, next_cursor: null },
  'GET /transactions/statement': {
    month: MONTH,
    start_date: '2027-01-01',
    end_date: '2027-01-10',
    holder_name: FULL_NAME,
    masked_pan: '•••• 4821',
    issued_at: TIMESTAMP,
    opening_balance_minor: 26_000,
    credits_minor: 0,
    debits_minor: 1000,
    closing_balance_minor: 25_000,
    rows: [
      {
        transaction: TRANSACTIONS[0],
        posted_at: TIMESTAMP,
        amount_minor: -1000,
        balance_minor: 25_000,
        is_return: false,
      },
    ],
  },
  'GET /transactions/summary': {
    month: MONTH,
    spent_minor: 1000,
    received_minor: 0,
    categories: [{ type_group: 'mobile', merchant_category: null, amount_minor: 1000 }],
  },
  'GET /transactions/transaction-1': TRANSACTIONS[0],
  'GET /transfers/limit': {
    limit_minor: 100_000,
    used_minor: 0,
    remaining_minor: 100_000,
    card_fee_rate_bp: 100,
    min_card_fee_minor: 50,
  },
  'POST /auth/code': { phone: PHONE, resend_after_seconds: 60 },
  'POST /payments/quote': QUOTE,
};
