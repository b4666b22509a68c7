"""Turns expected failures into the API's error body. The middleware handles the others."""

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from houma.database import UNAVAILABILITY_ERRORS
from houma.errors import ApiError, ErrorBody, ErrorCode
from houma.schemas import ApiModel

MAX_REPORTED_FIELD_ERRORS = 20

CODES_BY_HTTP_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}

logger = structlog.get_logger()


class FieldError(ApiModel):
    field: str
    message: str


class InvalidInputDetails(ApiModel):
    fields: list[FieldError]


def build_error_response(error: ApiError) -> JSONResponse:
    details = error.details.model_dump(mode="json") if error.details else None
    body = ErrorBody(code=error.code, message=error.message, details=details)
    return JSONResponse(
        body.model_dump(mode="json", exclude=set() if details else {"details"}),
        status_code=error.code.status_code,
        headers=error.headers,
    )


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(_: Request, error: RequestValidationError) -> JSONResponse:
        fields = [
            FieldError(field=".".join(map(str, item["loc"])), message=item["msg"])
            for item in error.errors()[:MAX_REPORTED_FIELD_ERRORS]
        ]
        message = "; ".join(f"{field.field}: {field.message}" for field in fields)
        details = InvalidInputDetails(fields=fields)
        is_phone_invalid = any(item["type"] == ErrorCode.INVALID_PHONE for item in error.errors())
        code = ErrorCode.INVALID_PHONE if is_phone_invalid else ErrorCode.INVALID_INPUT
        return build_error_response(ApiError(code, message, details=details))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_: Request, error: HTTPException) -> JSONResponse:
        # The framework's remaining errors all report a body that it cannot parse.
        code = CODES_BY_HTTP_STATUS.get(error.status_code, ErrorCode.INVALID_INPUT)
        return build_error_response(ApiError(code, error.detail, headers=dict(error.headers or {})))

    async def handle_database_error(_: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            ApiError(ErrorCode.SERVICE_UNAVAILABLE, "the database is unavailable")
        )

    for error_class in UNAVAILABILITY_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
