"""Sends valid and invalid requests, generated from openapi.json, as a signed-in member."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import HealthCheck, given, settings
from schemathesis import GenerationMode

from tests.members import create_member

EXAMPLE_COUNT = 15
SCHEMA = schemathesis.openapi.from_path(Path(__file__).parent.parent / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def generate_cases(operation):
    cases = []
    has_input = operation.body or operation.query or operation.path_parameters
    modes = list(GenerationMode) if has_input else [GenerationMode.POSITIVE]
    for mode in modes:

        @settings(max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck))
        @given(operation.as_strategy(generation_mode=mode))
        def collect_case(case):
            cases.append(case)

        collect_case()
    return cases


def build_request_options(case, profile_id):
    """Replace a generated profileId with a real one, so that the request reaches the service."""
    for values in (case.query, case.path_parameters, case.body):
        if isinstance(values, dict):
            values.update(
                {name: profile_id for name in values if name in ("profileId", "profile_id")}
            )
    options = case.as_transport_kwargs(base_url="http://testserver")
    options["headers"].pop("Authorization", None)
    if isinstance(options.get("data"), str | bytes):
        options["content"] = options.pop("data")
    return {name: value for name, value in options.items() if name != "cookies"}


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
async def test_generated_request_never_produces_a_server_error(app, operation):
    member = await create_member(app)

    statuses = [
        (await member.client.request(**build_request_options(case, member.profile_id))).status_code
        for case in generate_cases(operation)
    ]

    assert max(statuses) < 500
