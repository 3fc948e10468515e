"""No request body gives a 500, which would block the app's queue for ever."""

import json

import hypothesis
import pytest
from hypothesis import strategies as st
from jwt.utils import base64url_encode

from pegwise.app import create_api
from pegwise.errors import ErrorResponse
from pegwise.sync.schemas import PullResponse, PushResponse
from tests.support.api import EMAIL
from tests.support.apple import KEY_ID, NONCE, create_identity_token
from tests.support.factories import DATA_BY_TYPE, PNG_SIGNATURE, PROJECT_ID, create_record

SEED = 2027

VALID_JSON_BODIES = {
    "/auth/email/request": {"email": EMAIL, "language": "en"},
    "/auth/email/verify": {"email": EMAIL, "code": "123456"},
    "/auth/apple": {"identityToken": create_identity_token(), "nonce": NONCE},
    "/auth/refresh": {"refreshToken": "token"},
    "/auth/sign-out": {"refreshToken": "token"},
    "/sync/push": {"records": [create_record()]},
}
FORM_PATHS = ["/media", "/auth/apple/callback"]

special_characters = st.sampled_from(["\x00", "\ud800", "\udfff", "\n", "\\", '"', "%", "😀"])
texts = st.lists(special_characters | st.characters(), max_size=6).map("".join)
scalars = (
    st.sampled_from([None, True, False, -1, 2**31, 2**64, 10**400])
    | st.integers()
    | st.floats()
    | texts
)
json_values = st.recursive(
    scalars,
    lambda values: st.lists(values, max_size=3) | st.dictionaries(texts, values, max_size=3),
    max_leaves=4,
)


@st.composite
def mutate_value(draw, value):
    """Damage one part of a valid value, so that the rest gets past validation."""
    if isinstance(value, dict | list) and value and draw(st.integers(0, 7)):
        key = draw(st.sampled_from(list(value) if isinstance(value, dict) else range(len(value))))
        mutated = value.copy()
        if draw(st.integers(0, 7)):
            mutated[key] = draw(mutate_value(value[key]))
        else:
            del mutated[key]
        return mutated
    if isinstance(value, dict) and draw(st.booleans()):
        return value | {draw(texts): draw(json_values)}
    if isinstance(value, str) and draw(st.booleans()):
        index = draw(st.integers(0, len(value)))
        return value[:index] + draw(texts) + value[index:]
    return draw(json_values)


@st.composite
def generate_record(draw):
    record = create_record(draw(st.sampled_from(list(DATA_BY_TYPE)))) | {"id": PROJECT_ID}
    if draw(st.booleans()):
        return draw(mutate_value(record))
    return record | {"id": str(draw(st.uuids())), "data": draw(mutate_value(record["data"]))}


def fuzz_with(example_count, **strategies):
    settings = hypothesis.settings(
        max_examples=example_count,
        deadline=None,
        database=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    return lambda test: hypothesis.seed(SEED)(settings(hypothesis.given(**strategies)(test)))


def assert_no_server_error(response):
    assert response.status_code < 500
    if response.is_error:
        ErrorResponse.model_validate_json(response.content)


def test_every_route_with_a_body_is_fuzzed():
    paths = create_api().openapi()["paths"]
    body_paths = {
        path for path in paths if any("requestBody" in item for item in paths[path].values())
    }

    assert body_paths == {*VALID_JSON_BODIES, *FORM_PATHS}


@pytest.mark.parametrize("path", VALID_JSON_BODIES)
@fuzz_with(60, data=st.data())
def test_no_json_body_causes_a_server_error(device, path, data):
    body = data.draw(mutate_value(VALID_JSON_BODIES[path]).map(json.dumps) | st.binary())

    assert_no_server_error(device.post_body(path, body))


@fuzz_with(80, records=st.lists(generate_record(), min_size=15, max_size=15))
def test_each_record_gets_a_result(device, records):
    response = device.post_body("/sync/push", json.dumps({"records": records}))

    assert len(PushResponse.model_validate_json(response.content).results) == len(records)
    PullResponse.model_validate(device.pull_page())


@fuzz_with(60, header=mutate_value({"alg": "RS256", "kid": KEY_ID, "b64": True, "crit": ["b64"]}))
def test_no_identity_token_header_causes_a_server_error(device, header):
    token = base64url_encode(json.dumps(header).encode()).decode() + ".e30.AAAA"
    body = json.dumps({"identityToken": token, "nonce": NONCE})

    assert_no_server_error(device.post_body("/auth/apple", body))


@pytest.mark.parametrize("path", FORM_PATHS)
@fuzz_with(
    100,
    content_type=st.sampled_from(
        [
            "multipart/form-data; boundary=b",
            "multipart/form-data; boundary=b; charset=utf-16",
            "multipart/form-data; boundary=b; charset=unknown",
            "multipart/form-data",
            "application/x-www-form-urlencoded",
            "application/json",
        ]
    ),
    disposition=st.sampled_from([b'name="file"; filename="a"', b'name="file"', b'name="state"'])
    | st.binary(),
    signature=st.sampled_from([PNG_SIGNATURE, b"\x00\x00\x00\x18ftyp", b"&state=%00", b""]),
    content=st.binary(),
    ending=st.sampled_from([b"\r\n--b--\r\n", b"\r\n--b\r\n", b""]),
)
def test_no_form_body_causes_a_server_error(
    device, path, content_type, disposition, signature, content, ending
):
    part_header = b"--b\r\nContent-Disposition: form-data; " + disposition + b"\r\n\r\n"
    body = part_header + signature + content + ending

    assert_no_server_error(device.post_body(path, body, content_type))
