"""Sends valid and invalid requests generated from the OpenAPI file. FUZZ_EXAMPLE_COUNT makes the run longer."""

import os
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from hypothesis import strategies as st
from schemathesis import GenerationMode

from tests.release.records import create_records, substitute_real_values

EXAMPLE_COUNT = int(os.environ.get("FUZZ_EXAMPLE_COUNT", "12"))
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[2] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_generated_request_is_never_a_server_error(app, settings, operation):
    settings.rate_limits_enabled = False
    rider, values_by_name = create_records(app)
    valid_cases = operation.as_strategy(GenerationMode.POSITIVE)

    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[hypothesis.Phase.generate],
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(valid_cases | operation.as_strategy(GenerationMode.NEGATIVE), st.randoms(use_true_random=True))
    def send_case(case, random):
        case.path_parameters = substitute_real_values(case.path_parameters, values_by_name, random)
        case.query = substitute_real_values(case.query, values_by_name, random)
        case.body = substitute_real_values(case.body, values_by_name, random)

        response = case.call(session=rider, app=app)

        assert response.status_code < 500

    SCHEMA.app = app
    send_case()
