"""The console's forms. `FlaskForm` adds a CSRF token to each."""

from uuid import uuid4

from flask_wtf import FlaskForm
from wtforms import EmailField, HiddenField, IntegerField, PasswordField, TextAreaField
from wtforms.validators import UUID, DataRequired, InputRequired, Length
from wtforms.widgets import HiddenInput

from zumrud.fields import INVALID_CHARACTER_PATTERN
from zumrud.support.threads import MAX_TEXT_LENGTH


def normalize_text(text: str | None) -> str:
    # A browser sends each line break as CRLF, but counts it as one character.
    return INVALID_CHARACTER_PATTERN.sub("", text or "").replace("\r\n", "\n").strip()


class SignInForm(FlaskForm):  # type: ignore[misc]
    email = EmailField("Email", [DataRequired("Enter your email.")], filters=[normalize_text])
    password = PasswordField("Password", [InputRequired("Enter your password.")])


class ReplyForm(FlaskForm):  # type: ignore[misc]
    idempotency_key = HiddenField(validators=[DataRequired(), UUID()], default=uuid4)
    text = TextAreaField(
        "Reply",
        [
            DataRequired("Write a reply first."),
            Length(max=MAX_TEXT_LENGTH, message="A reply can have up to %(max)d characters."),
        ],
        filters=[normalize_text],
    )


class CloseForm(FlaskForm):  # type: ignore[misc]
    seen_message_count = IntegerField(validators=[InputRequired()], widget=HiddenInput())
