"""The mapping from exceptions to JSON error responses."""

import logging
from http import HTTPStatus

from flask import Flask, Response
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from lullwing.domain.errors import ErrorCode, LullwingError
from lullwing.serialization import JsonModel

logger = logging.getLogger(__name__)

DATABASE_OUTAGE_ERRORS = (OperationalError, PoolTimeoutError)
# Every other code is 422.
STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: HTTPStatus.UNAUTHORIZED,
    ErrorCode.PRO_REQUIRED: HTTPStatus.FORBIDDEN,
    ErrorCode.NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.FLIGHT_NOT_FOUND: HTTPStatus.NOT_FOUND,
    ErrorCode.FORECAST_UNAVAILABLE: HTTPStatus.NOT_FOUND,
    ErrorCode.PURCHASE_ALREADY_USED: HTTPStatus.CONFLICT,
    ErrorCode.RATE_LIMITED: HTTPStatus.TOO_MANY_REQUESTS,
    ErrorCode.SOURCE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.STORE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.MAIL_FAILED: HTTPStatus.SERVICE_UNAVAILABLE,
    ErrorCode.SERVICE_UNAVAILABLE: HTTPStatus.SERVICE_UNAVAILABLE,
}
CODE_BY_STATUS: dict[int, ErrorCode] = {
    HTTPStatus.NOT_FOUND: ErrorCode.NOT_FOUND,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE: ErrorCode.PAYLOAD_TOO_LARGE,
    HTTPStatus.TOO_MANY_REQUESTS: ErrorCode.RATE_LIMITED,
    HTTPStatus.INTERNAL_SERVER_ERROR: ErrorCode.INTERNAL_ERROR,
}


class ErrorResponse(JsonModel):
    code: ErrorCode
    message: str
    """For developers. The app chooses the traveler's wording from `code`."""
    field: str | None


def _create_response(
    status: int, code: ErrorCode, message: str, field: str | None = None
) -> Response:
    body = ErrorResponse(code=code, message=message, field=field)
    return Response(body.model_dump_json(), status, mimetype="application/json")


def _handle_lullwing_error(error: LullwingError) -> Response:
    status = STATUS_BY_CODE.get(error.code, HTTPStatus.UNPROCESSABLE_ENTITY)
    return _create_response(status, error.code, str(error), error.field and to_camel(error.field))


def _handle_validation_error(error: ValidationError) -> Response:
    first_error = error.errors()[0]
    field = ".".join(str(part) for part in first_error["loc"]) or None
    message = f"{field or 'request'}: {first_error['msg']}"
    return _create_response(
        HTTPStatus.UNPROCESSABLE_ENTITY, ErrorCode.INVALID_REQUEST, message, field
    )


def _handle_database_error(error: OperationalError | PoolTimeoutError) -> Response:
    logger.error("PostgreSQL request failed: %s", error.__cause__ or error)
    return _create_response(
        HTTPStatus.SERVICE_UNAVAILABLE, ErrorCode.SERVICE_UNAVAILABLE, "database is unavailable"
    )


def _handle_http_error(error: HTTPException) -> Response:
    status = error.code or HTTPStatus.INTERNAL_SERVER_ERROR
    code = CODE_BY_STATUS.get(status, ErrorCode.INVALID_REQUEST)
    response = _create_response(status, code, error.description or error.name)
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(LullwingError, _handle_lullwing_error)
    app.register_error_handler(ValidationError, _handle_validation_error)
    for error_type in DATABASE_OUTAGE_ERRORS:
        app.register_error_handler(error_type, _handle_database_error)
    app.register_error_handler(HTTPException, _handle_http_error)
