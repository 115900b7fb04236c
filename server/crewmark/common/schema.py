"""Post-processing hooks for the OpenAPI document."""

from collections.abc import Iterator
from typing import Any

from crewmark.common.camel_case import camelize_name

ERROR_SCHEMA = {
    "type": "object",
    "required": ["code", "detail"],
    "properties": {
        "code": {"type": "string", "description": "Stable identifier of the error."},
        "detail": {"type": "string", "description": "Technical description, not for users."},
        "fields": {
            "type": "object",
            "description": "Error codes per field, for `validation_error`.",
            "additionalProperties": {"type": "array", "items": {"type": "string"}},
        },
    },
}


def add_error_responses(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    result["components"]["schemas"]["ErrorBody"] = ERROR_SCHEMA
    for operation in _iterate_operations(result):
        operation["responses"]["4XX"] = {
            "description": "The request was refused.",
            "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
        }
    return result


def camelize_query_parameters(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    for operation in _iterate_operations(result):
        for parameter in operation.get("parameters", []):
            parameter["name"] = camelize_name(parameter["name"])
    return result


def _iterate_operations(document: dict[str, Any]) -> Iterator[dict[str, Any]]:
    for path_item in document["paths"].values():
        yield from path_item.values()
