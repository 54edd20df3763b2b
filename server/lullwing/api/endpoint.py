"""One declaration that authenticates, validates and documents a JSON endpoint."""

from collections.abc import Callable
from dataclasses import dataclass
from enum import Enum, auto
from functools import wraps
from http import HTTPStatus
from inspect import unwrap
from typing import get_type_hints

from flask import Response, request
from pydantic import BaseModel
from werkzeug.exceptions import RequestEntityTooLarge

from lullwing.api.authentication import authenticate_request

MAX_BODY_BYTES = 16 * 1024

type View = Callable[..., BaseModel | None]
type FlaskView = Callable[..., Response]


class Access(Enum):
    PUBLIC = auto()
    TOKEN = auto()


@dataclass(frozen=True)
class EndpointDefinition:
    access: Access
    query_model: type[BaseModel] | None
    body_model: type[BaseModel] | None
    response_model: type[BaseModel] | None


_definitions_by_view: dict[View, EndpointDefinition] = {}


def _read_body(max_body_bytes: int) -> bytes:
    # Werkzeug truncates a chunked body at its limit without an error, so one more byte is read.
    request.max_content_length = max_body_bytes + 1
    body_bytes = request.get_data()
    if len(body_bytes) > max_body_bytes:
        raise RequestEntityTooLarge
    return body_bytes


def define_endpoint(
    access: Access, max_body_bytes: int = MAX_BODY_BYTES
) -> Callable[[View], FlaskView]:
    """Turn a typed function into a Flask view.

    The annotations of the `query` and `body` parameters validate the request. The return
    annotation is the 200 response, or None for 204.
    """

    def decorate_view(view: View) -> FlaskView:
        annotations = get_type_hints(view)
        definition = EndpointDefinition(
            access=access,
            query_model=annotations.get("query"),
            body_model=annotations.get("body"),
            response_model=None if annotations["return"] is type(None) else annotations["return"],
        )
        _definitions_by_view[view] = definition

        @wraps(view)
        def handle_request(**arguments: object) -> Response:
            if access is Access.TOKEN:
                authenticate_request()
            if definition.query_model:
                arguments["query"] = definition.query_model.model_validate(request.args.to_dict())
            if definition.body_model:
                body_bytes = _read_body(max_body_bytes)
                arguments["body"] = definition.body_model.model_validate_json(body_bytes)
            result = view(**arguments)
            if result is None:
                return Response(status=HTTPStatus.NO_CONTENT)
            return Response(result.model_dump_json(), mimetype="application/json")

        return handle_request

    return decorate_view


def get_endpoint_definition(flask_view: Callable[..., object]) -> EndpointDefinition | None:
    """Return the declaration behind a registered view, or None when it is not a JSON endpoint."""
    return _definitions_by_view.get(unwrap(flask_view))
