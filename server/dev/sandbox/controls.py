"""The registry of the control page.

A control is a function: the page shows it as a form, and tests call it by name with JSON.
"""

import inspect
from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum
from typing import Annotated, Any, Literal, TypeVar, get_args, get_origin

from flask import Flask, current_app
from pydantic import AfterValidator, validate_call

from dev.sandbox.store import Collection
from zumrud.phone_numbers import normalize_phone_number

Function = TypeVar("Function", bound=Callable[..., object])


def require_phone_number(text: str) -> str:
    if phone := normalize_phone_number(text):
        return phone
    raise ValueError(f"{text!r} is not an Azerbaijani mobile number")


Phone = Annotated[str, AfterValidator(require_phone_number)]


@dataclass(frozen=True)
class FormField:
    name: str
    default: object
    choices: list[object]


@dataclass(frozen=True)
class Control:
    section: str
    name: str
    description: str
    fields: list[FormField]
    run: Callable[..., object]


@dataclass(frozen=True)
class RecordTable:
    section: str
    collection: Collection
    columns: tuple[str, ...]


controls: dict[str, Control] = {}
record_tables: dict[str, RecordTable] = {}


def register_control(section: str) -> Callable[[Function], Function]:
    """Show the decorated function in `section`. Its annotations validate the arguments."""

    def decorate_function(function: Function) -> Function:
        parameters = inspect.signature(function).parameters.values()
        controls[function.__name__] = Control(
            section=section,
            name=function.__name__,
            description=inspect.getdoc(function) or "",
            fields=[build_form_field(parameter) for parameter in parameters],
            run=validate_call(function),
        )
        return function

    return decorate_function


def register_table(section: str, collection: Collection, *columns: str) -> None:
    """Show `collection` in `section`, and serve it at /control/records/<its name>."""
    record_tables[collection.name] = RecordTable(section, collection, columns)


def build_form_field(parameter: inspect.Parameter) -> FormField:
    has_default = parameter.default not in (inspect.Parameter.empty, None)
    default = parameter.default if has_default else ""
    return FormField(parameter.name, default, list_choices(parameter.annotation))


def list_choices(annotation: Any) -> list[object]:
    if annotation is bool:
        return [False, True]
    if get_origin(annotation) is Literal:
        return list(get_args(annotation))
    if inspect.isclass(annotation) and issubclass(annotation, Enum):
        return [member.value for member in annotation]
    return []


def get_api_app() -> Flask:
    """Return the API, for controls that prepare its data under `app_context()`."""
    api: Flask = current_app.extensions["api"]
    return api
