"""The routes that the OpenAPI file leaves out take malformed paths and parameters without a server error."""

import re
from urllib.parse import quote
from uuid import uuid4

import pytest

PARAMETER_NAMES = ["ID", "PASSWORD", "code", "signature", "state"]


def build_path(rule, text):
    def fill_placeholder(match):
        converter = match[1] or ""
        if converter.startswith("any"):
            return re.search(r"\('?([\w-]+)", converter)[1]
        return {"uuid": str(uuid4()), "int": "9" * 30}.get(converter, quote(text, safe=""))

    return re.sub(r"<(?:([^>]+):)?\w+>", fill_placeholder, rule.rule)


@pytest.mark.parametrize(
    "text", ["a\x00b", "é🪁.é", "a.b.c", ".", "\r\n", "a" * 5000, "a" * 22], ids=lambda text: text[:6]
)
def test_malformed_text_is_never_a_server_error(app, client, text):
    documented_paths = {re.sub(r"\{\w+\}", "*", path) for path in app.spec["paths"]}
    rules = [rule for rule in app.url_map.iter_rules() if re.sub(r"<[^>]+>", "*", rule.rule) not in documented_paths]
    parameters = dict.fromkeys(PARAMETER_NAMES, text)

    statuses_by_route = {
        f"{method} {rule}": client.open(
            build_path(rule, text), method=method, query_string=parameters, data=parameters
        ).status_code
        for rule in rules
        for method in rule.methods
    }

    assert "GET /live/<token>/state" in statuses_by_route
    assert [route for route, status in statuses_by_route.items() if status >= 500] == []
