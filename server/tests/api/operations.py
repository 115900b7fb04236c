"""Reads the operations of openapi.yaml, so that tests cover a new route or field unprompted."""

from dataclasses import dataclass

import yaml

from tests.support import REPOSITORY_ROOT, build_upload

OPENAPI_DOCUMENT = yaml.safe_load((REPOSITORY_ROOT / "server" / "openapi.yaml").read_text())


@dataclass(frozen=True)
class Operation:
    id: str
    method: str
    path: str
    # Of the path, the query and the body, by name.
    parameter_schemas: dict
    is_multipart: bool

    def is_path_parameter(self, name):
        return f"{{{name}}}" in self.path

    def send_request(self, client, parameters):
        data = {
            name: build_upload(value) if isinstance(value, bytes) else value
            for name, value in parameters.items()
            if not self.is_path_parameter(name)
        }
        options = {"format": "multipart"} if self.is_multipart else {}
        return getattr(client, self.method)(self.path.format(**parameters), data, **options)


def _resolve_schema(schema):
    name = schema.get("$ref", "").rpartition("/")[2]
    return OPENAPI_DOCUMENT["components"]["schemas"].get(name, schema)


def _build_operation(method, path, definition):
    schemas = {entry["name"]: entry["schema"] for entry in definition.get("parameters", [])}
    bodies = definition.get("requestBody", {}).get("content", {})
    for body in bodies.values():
        schemas |= _resolve_schema(body["schema"])["properties"]
    return Operation(
        id=definition["operationId"],
        method=method,
        path=path,
        parameter_schemas={name: _resolve_schema(schema) for name, schema in schemas.items()},
        is_multipart="multipart/form-data" in bodies,
    )


OPERATIONS = [
    _build_operation(method, path, definition)
    for path, definitions in OPENAPI_DOCUMENT["paths"].items()
    for method, definition in definitions.items()
]
