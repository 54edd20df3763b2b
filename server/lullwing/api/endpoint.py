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

from lullwing.api.authentication import authenticate_request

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


def define_endpoint(
    access: Access, max_body_bytes: int | None = None
) -> Callable[[View], FlaskView]:
    """Turn a typed function into a Flask view.

    The annotations of the `query` and `body` parameters validate the request. The return
    annotation is the 200 response, or None for 204. `max_body_bytes` replaces the default limit.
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
                request.max_content_length = max_body_bytes
                arguments["body"] = definition.body_model.model_validate_json(request.get_data())
            result = view(**arguments)
            if result is None:
                return Response(status=HTTPStatus.NO_CONTENT)
            return Response(result.model_dump_json(), mimetype="application/json")

        return handle_request

    return decorate_view


def get_endpoint_definition(flask_view: Callable[..., object]) -> EndpointDefinition | None:
    """Return the declaration behind a registered view, or None when it is not a JSON endpoint."""
    return _definitions_by_view.get(unwrap(flask_view))
