from datetime import datetime
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from zumrud.clock import get_current_time
from zumrud.database import CreationTime, Model, UuidPrimaryKey
from zumrud.transactions.models import MerchantCategory


class Partner(Model):
    __tablename__ = "partners"
    __table_args__ = (CheckConstraint("cashback_rate_bp BETWEEN 1 AND 10000", name="rate_range"),)

    id: Mapped[UuidPrimaryKey]
    # The card processor's id of the merchant. Purchases match on it, never on the name.
    merchant_id: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    category: Mapped[MerchantCategory]
    cashback_rate_bp: Mapped[int]
    # A partner that left the catalog keeps its row, because transactions refer to it.
    is_active: Mapped[bool] = mapped_column(default=True)
    # Also changes with the partner's branches. The newest value versions the catalog.
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)


class Branch(Model):
    __tablename__ = "partner_branches"

    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), primary_key=True)
    district: Mapped[str] = mapped_column(primary_key=True)
    address: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    # Minutes after midnight in Baku. Equal values mean 24 hours; an earlier close is the next day.
    opens_minute: Mapped[int]
    closes_minute: Mapped[int]


class SavedPartner(Model):
    __tablename__ = "saved_partners"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), primary_key=True)
    created_at: Mapped[CreationTime]
