from celery import shared_task
from sqlalchemy import select

from zumrud.batches import isolate_failure
from zumrud.cards.models import Card, CardStatus
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.providers.processor import ProcessorClient


@shared_task
def close_cards_at_processor() -> None:
    """Send each closure that the processor has not confirmed. The next run retries a failure."""
    query = select(Card).filter_by(status=CardStatus.CLOSED, processor_closed_at=None)
    for card in db.session.scalars(query).all():
        with isolate_failure(f"Closure of card {card.id} at the processor"):
            ProcessorClient().close_card(card.processor_token)
            card.processor_closed_at = get_current_time()
            db.session.commit()
