"""Sends valid and invalid requests generated from the OpenAPI file. FUZZ_EXAMPLE_COUNT makes the run longer."""

import os
from pathlib import Path
from random import Random

import hypothesis
import pytest
import schemathesis
from schemathesis import GenerationMode

from tests.release.records import create_records, substitute_real_values

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "6"))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
# A generated Authorization header would replace the rider's.
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def draw_cases(strategy):
    """Return up to EXAMPLE_COUNT cases, the same in every run."""
    cases = []

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(strategy)
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_is_never_a_server_error(app, settings, operation):
    SCHEMA.app, settings.rate_limits_enabled = app, False
    rider, values_by_name = create_records(app)
    random = Random(operation.label)
    valid_cases = operation.as_strategy(GenerationMode.POSITIVE)
    # An operation without input has no invalid case.
    mixed_cases = operation.as_strategy(GenerationMode.NEGATIVE) | valid_cases

    for case in draw_cases(valid_cases) + draw_cases(mixed_cases):
        case.path_parameters = substitute_real_values(case.path_parameters, values_by_name, random)
        case.query = substitute_real_values(case.query, values_by_name, random)
        case.body = substitute_real_values(case.body, values_by_name, random)

        assert case.call(session=rider, app=app).status_code < 500, case.as_curl_command()
