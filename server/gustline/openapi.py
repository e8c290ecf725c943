"""Adjusts APIFlask's OpenAPI document for the app's code generator."""

import json
import re
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel

from gustline.accounts.authentication import is_anonymous_view
from gustline.schemas import ErrorResponse

_NESTED_SCHEMA_PREFIX = re.compile(r"(?<=#/components/schemas/)(\w+\.)+")
_FILE_SCHEMA = {"type": "object", "properties": {"file": {"type": "string", "format": "binary"}}, "required": ["file"]}
_FILE_REQUEST_BODY = {"required": True, "content": {"multipart/form-data": {"schema": _FILE_SCHEMA}}}


def init_openapi(app: APIFlask) -> None:
    error_schema = ErrorResponse.model_json_schema()
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        HTTP_ERROR_SCHEMA=error_schema,
        VALIDATION_ERROR_SCHEMA=error_schema,
        SECURITY_SCHEMES={"accessToken": {"type": "http", "scheme": "bearer"}},
    )
    app.spec_processor(lambda document: _flatten_schema_names(_describe_operations(app, document)))


def _describe_operations(app: APIFlask, document: Any) -> dict[str, Any]:
    """Name each operation after its view function, and mark those that need a token."""
    for path_item in document["paths"].values():
        for method, operation in path_item.items():
            # APIFlask's automatic id is the method, then the endpoint with "_" in place of ".".
            view = next(
                view
                for endpoint, view in app.view_functions.items()
                if f"{method}_{endpoint.replace('.', '_')}" == operation["operationId"]
            )
            operation["operationId"] = to_camel(view.__name__)
            operation["security"] = [] if is_anonymous_view(view) else [{"accessToken": []}]
            _describe_list_parameters(operation)
    # This view reads its body itself, since the size limit depends on the query.
    document["paths"]["/api/media/{media_id}"]["put"]["requestBody"] = _FILE_REQUEST_BODY
    return dict(document)


def _describe_list_parameters(operation: dict[str, Any]) -> None:
    """A list in a query is one comma-separated value. OpenAPI's default is a repeated parameter."""
    for parameter in operation.get("parameters", []):
        if parameter["schema"].get("type") == "array":
            parameter["explode"] = False


def _flatten_schema_names(document: dict[str, Any]) -> dict[str, Any]:
    """Rename each nested schema from `Parent.Child` to `Child`, so that it is listed once."""
    flattened: dict[str, Any] = json.loads(_NESTED_SCHEMA_PREFIX.sub("", json.dumps(document)))
    schemas: dict[str, Any] = {}
    for qualified_name, schema in flattened["components"]["schemas"].items():
        name = qualified_name.rpartition(".")[2]
        schema.pop("$defs", None)
        if schemas.setdefault(name, schema).get("properties", {}).keys() != schema.get("properties", {}).keys():
            raise ValueError(f"two schema classes with different fields are named {name}")
    flattened["components"]["schemas"] = schemas
    return flattened
