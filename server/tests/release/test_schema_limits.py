"""A value just past each bound in the OpenAPI file is refused for that bound, under a memory cap."""

import json
import re
from pathlib import Path
from uuid import uuid4

import pytest

from tests.release.capped_server import send_request

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
BOUND_MESSAGE_PATTERN = re.compile("at most|at least|less than|greater than")


def resolve_schema(schema):
    """Follow a reference, and select the alternative that is not null."""
    if "$ref" in schema:
        return resolve_schema(DOCUMENT["components"]["schemas"][schema["$ref"].rpartition("/")[2]])
    return resolve_schema(schema["anyOf"][0]) if "anyOf" in schema else schema


def build_valid_value(schema):
    match schema := resolve_schema(schema):
        case {"enum": [value, *_]}:
            return value
        case {"format": "uuid"}:
            return str(uuid4())
        case {"prefixItems": items}:
            return [build_valid_value(item) for item in items]
        case {"type": "object"}:
            return {name: build_valid_value(schema["properties"][name]) for name in schema["required"]}
        case _:
            return {"array": [], "boolean": False, "integer": 0, "number": 0, "string": "kitesurf"}[schema["type"]]


def generate_violations(schema, path=()):
    """Yield `(path, value)` for each bound. `value` holds little but the field at `path`, which is past that bound."""
    schema = resolve_schema(schema)
    builders_by_keyword = {
        "maximum": lambda bound: bound + 1,
        "minimum": lambda bound: bound - 1,
        "exclusiveMaximum": lambda bound: bound,
        "exclusiveMinimum": lambda bound: bound,
        "maxLength": lambda bound: "a" * (bound + 1),
        "minLength": lambda bound: "a" * (bound - 1),
    }
    for keyword in builders_by_keyword.keys() & schema.keys():
        yield path, builders_by_keyword[keyword](schema[keyword])
    for name, child in schema.get("properties", {}).items():
        yield from ((field_path, {name: value}) for field_path, value in generate_violations(child, (*path, name)))
    for index, child in enumerate(schema.get("prefixItems", [])):
        for field_path, value in generate_violations(child, (*path, str(index))):
            yield field_path, [*build_valid_value(schema)[:index], value]
    if "items" in schema:
        yield from ((field_path, [value]) for field_path, value in generate_violations(schema["items"], (*path, "0")))
        if "maxItems" in schema:
            yield path, [build_valid_value(schema["items"])] * (schema["maxItems"] + 1)


def list_invalid_requests(operation):
    """Return `(field name, options of send_request)` for each bound of the query and the JSON body."""
    query_requests = [
        (item["name"], {"params": {item["name"]: value if item.get("explode", True) else ",".join(value)}})
        for item in operation.get("parameters", [])
        if item["in"] == "query"
        for _, value in generate_violations(item["schema"])
    ]
    body_schema = operation.get("requestBody", {}).get("content", {}).get("application/json", {}).get("schema", {})
    return query_requests + [(".".join(path), {"json": body}) for path, body in generate_violations(body_schema)]


REQUESTS_BY_OPERATION = {
    f"{method.upper()} {path}": invalid_requests
    for path, path_item in DOCUMENT["paths"].items()
    for method, operation in path_item.items()
    if (invalid_requests := list_invalid_requests(operation))
}


@pytest.mark.parametrize("operation", REQUESTS_BY_OPERATION)
def test_value_past_a_bound_is_refused(server, rider, operation):
    method, path_pattern = operation.split()
    path = re.sub(r"\{\w+\}", "0", re.sub(r"\{\w+_id\}", str(uuid4()), path_pattern))

    messages = [
        (field_name, send_request(server, rider, method, path, **options).json()["fields"].get(field_name, ""))
        for field_name, options in REQUESTS_BY_OPERATION[operation]
    ]

    assert [(name, message) for name, message in messages if not BOUND_MESSAGE_PATTERN.search(message)] == []
