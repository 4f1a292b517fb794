"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.create_table(
        "agents",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=False),
        sa.Column("login_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_agents")),
        sa.UniqueConstraint("email", name=op.f("uq_agents_email")),
        sa.UniqueConstraint("login_id", name=op.f("uq_agents_login_id")),
    )
    op.create_table(
        "billers",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "mobile",
                "utilities",
                "internet",
                "tv",
                "telephone",
                "government",
                "insurance",
                "parking",
                "public_services",
                "education",
                "charity",
                name="billercategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "mode",
            sa.Enum(
                "debt",
                "prepaid",
                "invoice",
                "donation",
                name="billermode",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "utility_kind",
            sa.Enum(
                "electricity",
                "gas",
                "water",
                "heating",
                name="utilitykind",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column(
            "description",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=False,
        ),
        sa.Column(
            "identifier_label",
            postgresql.JSONB(none_as_null=True, astext_type=sa.Text()),
            nullable=True,
        ),
        sa.Column("identifier_pattern", sa.Text(), nullable=True),
        sa.Column("identifier_example", sa.Text(), nullable=True),
        sa.Column("number_prefixes", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("sort_index", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_billers")),
    )
    op.create_table(
        "partners",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("merchant_id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "supermarket",
                "pharmacy",
                "fuel",
                "auto_parts",
                "mobile",
                "utility",
                "taxi",
                "restaurant",
                "parking",
                "clothing",
                "cinema",
                "other_local",
                "other",
                name="merchantcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("cashback_rate_bp", sa.BigInteger(), nullable=False),
        sa.Column("is_active", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "cashback_rate_bp BETWEEN 1 AND 10000", name=op.f("ck_partners_rate_range")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
        sa.UniqueConstraint("merchant_id", name=op.f("uq_partners_merchant_id")),
    )
    op.create_table(
        "sms_codes",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("phone_digest", sa.Text(), nullable=False),
        sa.Column("code_digest", sa.Text(), nullable=False),
        sa.Column("failed_attempt_count", sa.BigInteger(), nullable=False),
        sa.Column("is_used", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sms_codes")),
    )
    op.create_index(
        op.f("ix_sms_codes_phone_digest_id"), "sms_codes", ["phone_digest", "id"], unique=False
    )
    op.create_table(
        "terminals",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_terminals")),
    )
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("phone", sa.Text(), nullable=True),
        sa.Column(
            "language",
            sa.Enum("az", "ru", "en", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("terms_version", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=True),
        sa.Column("last_name", sa.Text(), nullable=True),
        sa.Column("name_search_key", sa.Text(), nullable=True),
        sa.Column("birth_date", sa.Date(), nullable=True),
        sa.Column(
            "doc_type",
            sa.Enum("id_card", "passport", name="documenttype", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("doc_number", sa.Text(), nullable=True),
        sa.Column("personal_code", sa.Text(), nullable=True),
        sa.Column("personal_code_digest", sa.Text(), nullable=True),
        sa.Column(
            "kyc_status",
            sa.Enum(
                "none",
                "pending",
                "approved",
                "rejected",
                name="kycstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("kyc_reason", sa.Text(), nullable=True),
        sa.Column("passcode_hash", sa.Text(), nullable=True),
        sa.Column("failed_passcode_count", sa.BigInteger(), nullable=False),
        sa.Column("locked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("biometric_credential_digest", sa.Text(), nullable=True),
        sa.Column("findable", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("personal_code_digest", name=op.f("uq_users_personal_code_digest")),
        sa.UniqueConstraint("phone", name=op.f("uq_users_phone")),
    )
    op.create_table(
        "accounts",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("balance_minor", sa.BigInteger(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_accounts_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_accounts")),
        sa.UniqueConstraint("user_id", name=op.f("uq_accounts_user_id")),
    )
    op.create_table(
        "cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("masked_pan", sa.Text(), nullable=False),
        sa.Column("processor_token", sa.Text(), nullable=False),
        sa.Column("expiry", sa.Text(), nullable=False),
        sa.Column("holder_name", sa.Text(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("active", "frozen", "closed", name="cardstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("wallet_added", sa.Boolean(), nullable=False),
        sa.Column("online_enabled", sa.Boolean(), nullable=False),
        sa.Column("contactless_enabled", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("processor_closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_cards_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cards")),
        sa.UniqueConstraint("processor_token", name=op.f("uq_cards_processor_token")),
        sa.UniqueConstraint("user_id", name=op.f("uq_cards_user_id")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.Text(), nullable=False),
        sa.Column(
            "tone",
            sa.Enum("info", "success", "warning", name="tone", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "texts", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=False
        ),
        sa.Column(
            "target",
            sa.Enum(
                "bonuses",
                "payee",
                "profile",
                "ticket",
                "transaction",
                "verification",
                name="target",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("target_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_user_id"),
        "notifications",
        ["user_id"],
        unique=False,
        postgresql_where="read_at IS NULL",
    )
    op.create_index(
        op.f("ix_notifications_user_id_created_at_id"),
        "notifications",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "partner_branches",
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("district", sa.Text(), nullable=False),
        sa.Column("address", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("opens_minute", sa.BigInteger(), nullable=False),
        sa.Column("closes_minute", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_partner_branches_partner_id")
        ),
        sa.PrimaryKeyConstraint(
            "partner_id", "district", "address", name=op.f("pk_partner_branches")
        ),
    )
    op.create_table(
        "payees",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("biller_id", sa.Text(), nullable=False),
        sa.Column("subscriber_no", sa.Text(), nullable=True),
        sa.Column("nickname", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("autopay_day", sa.BigInteger(), nullable=True),
        sa.Column("autopay_max_minor", sa.BigInteger(), nullable=True),
        sa.Column("autopay_next_run_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint("autopay_day BETWEEN 1 AND 28", name=op.f("ck_payees_autopay_day")),
        sa.ForeignKeyConstraint(["biller_id"], ["billers.id"], name=op.f("fk_payees_biller_id")),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_payees_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_payees")),
    )
    op.create_index(
        op.f("ix_payees_autopay_next_run_at"),
        "payees",
        ["autopay_next_run_at"],
        unique=False,
        postgresql_where="autopay_next_run_at IS NOT NULL",
    )
    op.create_index(op.f("ix_payees_user_id"), "payees", ["user_id"], unique=False)
    op.create_table(
        "saved_cards",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum("topup", "transfer_dest", name="cardpurpose", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("masked_pan", sa.Text(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_cards_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_saved_cards")),
        sa.UniqueConstraint(
            "user_id",
            "purpose",
            "fingerprint",
            name=op.f("uq_saved_cards_user_id_purpose_fingerprint"),
        ),
    )
    op.create_table(
        "saved_partners",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("partner_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_saved_partners_partner_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_saved_partners_user_id")),
        sa.PrimaryKeyConstraint("user_id", "partner_id", name=op.f("pk_saved_partners")),
    )
    op.create_table(
        "sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("is_trusted", sa.Boolean(), nullable=False),
        sa.Column("unlocked_until", sa.DateTime(timezone=True), nullable=True),
        sa.Column("sms_verified_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("socket_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column(
            "revocation_reason",
            sa.Enum(
                "account_closed",
                "passcode_reset",
                "phone_changed",
                "signed_in_elsewhere",
                "signed_out",
                "too_many_attempts",
                name="revocationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_sessions")),
    )
    op.create_index(op.f("ix_sessions_user_id"), "sessions", ["user_id"], unique=False)
    op.create_table(
        "transactions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "topup_card",
                "topup_terminal",
                "p2p_out",
                "p2p_in",
                "card_transfer",
                "bill",
                "mobile",
                "purchase",
                "refund",
                "cashback",
                name="transactiontype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "completed",
                "failed",
                "reversed",
                name="transactionstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("fee_minor", sa.BigInteger(), nullable=False),
        sa.Column(
            "merchant_category",
            sa.Enum(
                "supermarket",
                "pharmacy",
                "fuel",
                "auto_parts",
                "mobile",
                "utility",
                "taxi",
                "restaurant",
                "parking",
                "clothing",
                "cinema",
                "other_local",
                "other",
                name="merchantcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("counterparty", sa.Text(), nullable=False),
        sa.Column("destination", sa.Text(), nullable=True),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("search_key", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("completed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("failure_reason", sa.Text(), nullable=True),
        sa.Column("idempotency_key", sa.Uuid(), nullable=True),
        sa.Column(
            "refusal", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.Column("provider_reference", sa.Text(), nullable=True),
        sa.Column("resent_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("staff_alerted_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("original_id", sa.Uuid(), nullable=True),
        sa.Column("counterparty_user_id", sa.Uuid(), nullable=True),
        sa.Column("biller_id", sa.Text(), nullable=True),
        sa.Column("biller_category", sa.Text(), nullable=True),
        sa.Column("partner_id", sa.Uuid(), nullable=True),
        sa.Column("saved_card_id", sa.Uuid(), nullable=True),
        sa.Column("eligible_spend_minor", sa.BigInteger(), nullable=False),
        sa.Column("cashback_minor", sa.BigInteger(), nullable=False),
        sa.Column("gb_earned_mb", sa.BigInteger(), nullable=False),
        sa.Column("cashback_rate_bp", sa.BigInteger(), nullable=False),
        sa.Column(
            "cashback_reason",
            sa.Enum(
                "cap_reached",
                "excluded",
                "foreign",
                "online",
                "refunded",
                name="cashbackreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("bonus_month", sa.Text(), nullable=True),
        sa.Column("cashback_debited_minor", sa.BigInteger(), nullable=False),
        sa.CheckConstraint(
            "amount_minor > 0 AND fee_minor >= 0", name=op.f("ck_transactions_positive_amount")
        ),
        sa.ForeignKeyConstraint(
            ["counterparty_user_id"],
            ["users.id"],
            name=op.f("fk_transactions_counterparty_user_id"),
        ),
        sa.ForeignKeyConstraint(
            ["original_id"], ["transactions.id"], name=op.f("fk_transactions_original_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_transactions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_transactions")),
    )
    op.create_index(
        op.f("ix_transactions_original_id"),
        "transactions",
        ["original_id"],
        unique=False,
        postgresql_where="original_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_transactions_type_created_at"),
        "transactions",
        ["type", "created_at"],
        unique=False,
        postgresql_where="status = 'pending'",
    )
    op.create_index(
        op.f("ix_transactions_type_provider_reference"),
        "transactions",
        ["type", "provider_reference"],
        unique=True,
        postgresql_where="provider_reference IS NOT NULL",
    )
    op.create_index(
        op.f("ix_transactions_user_id_biller_id_created_at_id"),
        "transactions",
        ["user_id", "biller_id", "created_at", "id"],
        unique=False,
        postgresql_where="biller_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_transactions_user_id_bonus_month_created_at_id"),
        "transactions",
        ["user_id", "bonus_month", "created_at", "id"],
        unique=False,
        postgresql_where="bonus_month IS NOT NULL",
    )
    op.create_index(
        op.f("ix_transactions_user_id_created_at_id"),
        "transactions",
        ["user_id", "created_at", "id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_transactions_user_id_idempotency_key"),
        "transactions",
        ["user_id", "idempotency_key"],
        unique=True,
        postgresql_where="idempotency_key IS NOT NULL",
    )
    op.create_index(
        op.f("ix_transactions_user_id_partner_id_created_at_id"),
        "transactions",
        ["user_id", "partner_id", "created_at", "id"],
        unique=False,
        postgresql_where="partner_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_transactions_user_id_type_created_at_id"),
        "transactions",
        ["user_id", "type", "created_at", "id"],
        unique=False,
    )
    op.create_table(
        "autopay_runs",
        sa.Column("payee_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("amount_minor", sa.BigInteger(), nullable=True),
        sa.Column("refusal_code", sa.Text(), nullable=True),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.ForeignKeyConstraint(
            ["payee_id"], ["payees.id"], name=op.f("fk_autopay_runs_payee_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_autopay_runs_transaction_id")
        ),
        sa.PrimaryKeyConstraint("payee_id", "month", name=op.f("pk_autopay_runs")),
    )
    op.create_table(
        "bonus_months",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("month", sa.Text(), nullable=False),
        sa.Column("eligible_spend_minor", sa.BigInteger(), nullable=False),
        sa.Column("cashback_minor", sa.BigInteger(), nullable=False),
        sa.Column("gb_mb", sa.BigInteger(), nullable=False),
        sa.Column(
            "status",
            sa.Enum("accruing", "paid", name="bonusmonthstatus", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("payout_transaction_id", sa.Uuid(), nullable=True),
        sa.Column(
            "data_status",
            sa.Enum(
                "pending",
                "delivered",
                "failed",
                name="datadeliverystatus",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("data_attempted_at", sa.DateTime(timezone=True), nullable=True),
        sa.CheckConstraint(
            "cashback_minor BETWEEN 0 AND 10000", name=op.f("ck_bonus_months_cashback_cap")
        ),
        sa.CheckConstraint("gb_mb BETWEEN 0 AND 10240", name=op.f("ck_bonus_months_data_cap")),
        sa.ForeignKeyConstraint(
            ["payout_transaction_id"],
            ["transactions.id"],
            name=op.f("fk_bonus_months_payout_transaction_id"),
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_bonus_months_user_id")),
        sa.PrimaryKeyConstraint("user_id", "month", name=op.f("pk_bonus_months")),
    )
    op.create_index(
        op.f("ix_bonus_months_data_attempted_at"),
        "bonus_months",
        ["data_attempted_at"],
        unique=False,
        postgresql_where="data_status = 'pending'",
    )
    op.create_index(
        op.f("ix_bonus_months_month_user_id"),
        "bonus_months",
        ["month", "user_id"],
        unique=False,
        postgresql_where="status = 'accruing'",
    )
    op.create_table(
        "identity_checks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "type",
            sa.Enum("verification", "face_match", name="checktype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="checkstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "reason",
            sa.Enum(
                "photo_blurred",
                "photo_glare",
                "photo_cropped",
                "face_not_visible",
                "face_mismatch",
                "details_mismatch",
                "document_expired",
                "declined",
                "check_failed",
                "personal_code_in_use",
                "approval_withdrawn",
                name="rejectionreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("rejected_photos", sa.ARRAY(sa.Text()), nullable=False),
        sa.Column("is_final", sa.Boolean(), nullable=False),
        sa.Column("is_counted", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("decided_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("consumed_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_identity_checks_session_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identity_checks_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_identity_checks")),
    )
    op.create_index(
        op.f("ix_identity_checks_type_id"),
        "identity_checks",
        ["type", "id"],
        unique=False,
        postgresql_where="status = 'pending'",
    )
    op.create_index(
        op.f("ix_identity_checks_user_id"), "identity_checks", ["user_id"], unique=False
    )
    op.create_table(
        "identity_drafts",
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "doc_type",
            sa.Enum("id_card", "passport", name="documenttype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("doc_number", sa.Text(), nullable=False),
        sa.Column("personal_code", sa.Text(), nullable=False),
        sa.Column("first_name", sa.Text(), nullable=False),
        sa.Column("last_name", sa.Text(), nullable=False),
        sa.Column("birth_date", sa.Date(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_identity_drafts_session_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identity_drafts_user_id")),
        sa.PrimaryKeyConstraint("session_id", name=op.f("pk_identity_drafts")),
    )
    op.create_index(
        op.f("ix_identity_drafts_user_id"), "identity_drafts", ["user_id"], unique=False
    )
    op.create_table(
        "identity_photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "id_front",
                "id_back",
                "passport",
                "selfie",
                "recovery_selfie",
                name="photokind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("is_approved", sa.Boolean(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_identity_photos_session_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_identity_photos_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_identity_photos")),
        sa.UniqueConstraint("session_id", "kind", name=op.f("uq_identity_photos_session_id_kind")),
    )
    op.create_index(
        op.f("ix_identity_photos_user_id"), "identity_photos", ["user_id"], unique=False
    )
    op.create_table(
        "ledger_entries",
        sa.Column("id", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("posting_id", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("account_id", sa.Uuid(), nullable=True),
        sa.Column(
            "system_account",
            sa.Enum(
                "acquirer",
                "billers",
                "card_payouts",
                "cashback",
                "fees",
                "processor",
                "suspense",
                "terminals",
                name="systemaccount",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("amount_minor", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(account_id IS NULL) <> (system_account IS NULL)",
            name=op.f("ck_ledger_entries_one_account"),
        ),
        sa.ForeignKeyConstraint(
            ["account_id"], ["accounts.id"], name=op.f("fk_ledger_entries_account_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_ledger_entries_transaction_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ledger_entries")),
    )
    op.create_index(
        op.f("ix_ledger_entries_account_id_created_at"),
        "ledger_entries",
        ["account_id", "created_at"],
        unique=False,
        postgresql_where="account_id IS NOT NULL",
    )
    op.create_index(
        op.f("ix_ledger_entries_transaction_id"), "ledger_entries", ["transaction_id"], unique=False
    )
    op.create_table(
        "support_tickets",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=False),
        sa.Column(
            "session_state",
            sa.Enum(
                "onboarding",
                "locked",
                "unlocked",
                name="sessionstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column("transaction_id", sa.Uuid(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "open", "answered", "closed", name="ticketstatus", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("status_changed_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("preview", sa.Text(), nullable=False),
        sa.Column(
            "last_sender",
            sa.Enum("user", "agent", name="sender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("last_message_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("unread_count", sa.BigInteger(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["session_id"], ["sessions.id"], name=op.f("fk_support_tickets_session_id")
        ),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_support_tickets_transaction_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_support_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_tickets")),
        sa.UniqueConstraint(
            "session_id",
            "idempotency_key",
            name=op.f("uq_support_tickets_session_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_support_tickets_status_status_changed_at"),
        "support_tickets",
        ["status", "status_changed_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_support_tickets_user_id_last_message_at"),
        "support_tickets",
        ["user_id", "last_message_at"],
        unique=False,
    )
    op.create_table(
        "topup_challenges",
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("url", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"], ["transactions.id"], name=op.f("fk_topup_challenges_transaction_id")
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_topup_challenges")),
    )
    op.create_table(
        "transaction_cards",
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("token", sa.Text(), nullable=False),
        sa.Column("fingerprint", sa.Text(), nullable=False),
        sa.Column("masked_pan", sa.Text(), nullable=False),
        sa.Column("is_save_requested", sa.Boolean(), nullable=False),
        sa.Column("label", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_transaction_cards_transaction_id"),
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_transaction_cards")),
    )
    op.create_table(
        "unmatched_refunds",
        sa.Column("transaction_id", sa.Uuid(), nullable=False),
        sa.Column("purchase_id", sa.Text(), nullable=False),
        sa.ForeignKeyConstraint(
            ["transaction_id"],
            ["transactions.id"],
            name=op.f("fk_unmatched_refunds_transaction_id"),
        ),
        sa.PrimaryKeyConstraint("transaction_id", name=op.f("pk_unmatched_refunds")),
    )
    op.create_index(
        op.f("ix_unmatched_refunds_purchase_id"), "unmatched_refunds", ["purchase_id"], unique=False
    )
    op.create_table(
        "support_messages",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("sequence", sa.BigInteger(), sa.Identity(always=False), nullable=False),
        sa.Column("ticket_id", sa.Uuid(), nullable=False),
        sa.Column("idempotency_key", sa.Uuid(), nullable=False),
        sa.Column(
            "sender",
            sa.Enum("user", "agent", name="sender", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("agent_name", sa.Text(), nullable=True),
        sa.Column(
            "session_state",
            sa.Enum(
                "onboarding",
                "locked",
                "unlocked",
                name="sessionstate",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("text", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("read_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(
            ["ticket_id"],
            ["support_tickets.id"],
            name=op.f("fk_support_messages_ticket_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_support_messages")),
        sa.UniqueConstraint(
            "ticket_id",
            "idempotency_key",
            name=op.f("uq_support_messages_ticket_id_idempotency_key"),
        ),
    )


def downgrade() -> None:
    op.drop_table("support_messages")
    op.drop_index(op.f("ix_unmatched_refunds_purchase_id"), table_name="unmatched_refunds")
    op.drop_table("unmatched_refunds")
    op.drop_table("transaction_cards")
    op.drop_table("topup_challenges")
    op.drop_index(op.f("ix_support_tickets_user_id_last_message_at"), table_name="support_tickets")
    op.drop_index(op.f("ix_support_tickets_status_status_changed_at"), table_name="support_tickets")
    op.drop_table("support_tickets")
    op.drop_index(op.f("ix_ledger_entries_transaction_id"), table_name="ledger_entries")
    op.drop_index(
        op.f("ix_ledger_entries_account_id_created_at"),
        table_name="ledger_entries",
        postgresql_where="account_id IS NOT NULL",
    )
    op.drop_table("ledger_entries")
    op.drop_index(op.f("ix_identity_photos_user_id"), table_name="identity_photos")
    op.drop_table("identity_photos")
    op.drop_index(op.f("ix_identity_drafts_user_id"), table_name="identity_drafts")
    op.drop_table("identity_drafts")
    op.drop_index(op.f("ix_identity_checks_user_id"), table_name="identity_checks")
    op.drop_index(
        op.f("ix_identity_checks_type_id"),
        table_name="identity_checks",
        postgresql_where="status = 'pending'",
    )
    op.drop_table("identity_checks")
    op.drop_index(
        op.f("ix_bonus_months_month_user_id"),
        table_name="bonus_months",
        postgresql_where="status = 'accruing'",
    )
    op.drop_index(
        op.f("ix_bonus_months_data_attempted_at"),
        table_name="bonus_months",
        postgresql_where="data_status = 'pending'",
    )
    op.drop_table("bonus_months")
    op.drop_table("autopay_runs")
    op.drop_index(op.f("ix_transactions_user_id_type_created_at_id"), table_name="transactions")
    op.drop_index(
        op.f("ix_transactions_user_id_partner_id_created_at_id"),
        table_name="transactions",
        postgresql_where="partner_id IS NOT NULL",
    )
    op.drop_index(
        op.f("ix_transactions_user_id_idempotency_key"),
        table_name="transactions",
        postgresql_where="idempotency_key IS NOT NULL",
    )
    op.drop_index(op.f("ix_transactions_user_id_created_at_id"), table_name="transactions")
    op.drop_index(
        op.f("ix_transactions_user_id_bonus_month_created_at_id"),
        table_name="transactions",
        postgresql_where="bonus_month IS NOT NULL",
    )
    op.drop_index(
        op.f("ix_transactions_user_id_biller_id_created_at_id"),
        table_name="transactions",
        postgresql_where="biller_id IS NOT NULL",
    )
    op.drop_index(
        op.f("ix_transactions_type_provider_reference"),
        table_name="transactions",
        postgresql_where="provider_reference IS NOT NULL",
    )
    op.drop_index(
        op.f("ix_transactions_type_created_at"),
        table_name="transactions",
        postgresql_where="status = 'pending'",
    )
    op.drop_index(
        op.f("ix_transactions_original_id"),
        table_name="transactions",
        postgresql_where="original_id IS NOT NULL",
    )
    op.drop_table("transactions")
    op.drop_index(op.f("ix_sessions_user_id"), table_name="sessions")
    op.drop_table("sessions")
    op.drop_table("saved_partners")
    op.drop_table("saved_cards")
    op.drop_index(op.f("ix_payees_user_id"), table_name="payees")
    op.drop_index(
        op.f("ix_payees_autopay_next_run_at"),
        table_name="payees",
        postgresql_where="autopay_next_run_at IS NOT NULL",
    )
    op.drop_table("payees")
    op.drop_table("partner_branches")
    op.drop_index(op.f("ix_notifications_user_id_created_at_id"), table_name="notifications")
    op.drop_index(
        op.f("ix_notifications_user_id"),
        table_name="notifications",
        postgresql_where="read_at IS NULL",
    )
    op.drop_table("notifications")
    op.drop_table("cards")
    op.drop_table("accounts")
    op.drop_table("users")
    op.drop_table("terminals")
    op.drop_index(op.f("ix_sms_codes_phone_digest_id"), table_name="sms_codes")
    op.drop_table("sms_codes")
    op.drop_table("partners")
    op.drop_table("billers")
    op.drop_table("agents")
