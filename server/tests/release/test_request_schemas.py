import json
from pathlib import Path

DOCUMENT = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())
BOUNDING_KEYWORDS_BY_TYPE = {
    "array": {"maxItems"},
    "integer": {"maximum", "exclusiveMaximum"},
    "number": {"maximum", "exclusiveMaximum"},
    "string": {"maxLength", "enum", "const", "format", "pattern"},
}


def find_unbounded_fields(schema, path):
    if "$ref" in schema:
        name = schema["$ref"].rpartition("/")[2]
        yield from find_unbounded_fields(DOCUMENT["components"]["schemas"][name], name)
    keywords = BOUNDING_KEYWORDS_BY_TYPE.get(schema.get("type"), set())
    # The pattern of StorableText only excludes NUL.
    if schema.get("pattern", "").endswith("*$"):
        keywords = keywords - {"pattern"}
    is_map = isinstance(schema.get("additionalProperties"), dict)
    if (keywords and not keywords & schema.keys()) or (is_map and "maxProperties" not in schema):
        yield path
    for name, child in schema.get("properties", {}).items():
        yield from find_unbounded_fields(child, f"{path}.{name}")
    for child in [*schema.get("anyOf", []), *schema.get("prefixItems", []), schema.get("items")]:
        if child:
            yield from find_unbounded_fields(child, path)


def test_every_field_of_a_json_body_has_an_upper_bound():
    contents = [
        operation.get("requestBody", {}).get("content", {}).get("application/json")
        for path_item in DOCUMENT["paths"].values()
        for operation in path_item.values()
    ]

    assert {path for content in contents if content for path in find_unbounded_fields(content["schema"], "")} == set()
