import logging

from celery import shared_task
from sqlalchemy import select

from zumrud.cards.models import Card, CardStatus
from zumrud.clock import get_current_time
from zumrud.database import db
from zumrud.providers.client import ProviderRefusedError, ProviderUnavailableError
from zumrud.providers.processor import ProcessorClient

logger = logging.getLogger(__name__)


@shared_task
def close_cards_at_processor() -> None:
    """Send each closure that the processor has not confirmed. The next run retries a failure."""
    query = select(Card).filter_by(status=CardStatus.CLOSED, processor_closed_at=None)
    for card in db.session.scalars(query).all():
        try:
            ProcessorClient().close_card(card.processor_token)
        except (ProviderRefusedError, ProviderUnavailableError) as error:
            logger.warning("Closing card %s at the processor failed with %s", card.id, error.code)
            continue
        card.processor_closed_at = get_current_time()
        db.session.commit()
