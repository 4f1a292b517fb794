from sqlalchemy.orm import Mapped, mapped_column

from zumrud.database import Model


class Terminal(Model):
    __tablename__ = "terminals"

    # The terminal network's id.
    id: Mapped[str] = mapped_column(primary_key=True)
    # The shop or station in which the terminal stands.
    name: Mapped[str]
    address: Mapped[str]
    district: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
