from zumrud.errors import ApiError


class TicketFullError(ApiError):
    code = "ticket_full"
    message = "The ticket has details.max_message_count messages. Open a new ticket."
