import json
import math

import pytest
from pydantic import ValidationError

from pegwise.sync.versions import parse_version, record_adapter
from tests.support.factories import COLOUR_ID, create_record

INVALID_RECORDS = {
    "not_an_object": "record",
    "no_type": {"id": COLOUR_ID},
    "upper_case_id": create_record() | {"id": COLOUR_ID.upper()},
    "id_without_hyphens": create_record() | {"id": COLOUR_ID.replace("-", "")},
    "id_with_newline": create_record() | {"id": COLOUR_ID + "\n"},
    "time_without_milliseconds": create_record() | {"updatedAt": "2027-01-01T10:00:00Z"},
    "time_with_offset": create_record() | {"updatedAt": "2027-01-01T10:00:00.000+00:00"},
    "time_with_hour_24": create_record() | {"updatedAt": "2027-01-01T24:00:00.000Z"},
    "time_as_number": create_record() | {"updatedAt": 1_800_000_000},
    "nonexistent_time": create_record(at="2027-02-30T10:00:00.000Z"),
    "nonexistent_date": create_record("recognitionUsage", localDate="2027-13-01"),
    "deleted_with_data": create_record() | {"deleted": True},
    "not_deleted_without_data": create_record() | {"data": None},
    "unknown_field": create_record(comment="text"),
    "snake_case_field": create_record("shoppingItem")
    | {"data": {"colour_id": COLOUR_ID, "bought": True}},
    "string_as_integer": create_record(delta="5"),
    "boolean_as_integer": create_record(delta=True),
    "fraction_as_integer": create_record(delta=1.5),
    "integer_as_boolean": create_record("stockItem", favourite=1),
    "boolean_as_float": create_record("swap", deltaE=True),
    "oversized_integer": create_record(delta=10**30),
    "nan": create_record("swap", deltaE=math.nan),
    "nul": create_record("projectNotes", notes="a\x00b"),
    "lone_surrogate": create_record("project", title="a\ud83d"),
    "lone_surrogate_in_key": create_record("completion", actualUsage={"\ud83d": 1}),
    "empty_title": create_record("project", title=""),
    "oversized_title": create_record("project", title="t" * 101),
    "path_as_media_key": create_record("project", photoKeys=["../other"]),
    "cell_outside_palette": create_record("pattern", cells=[0, 1, 2, 0]),
    "six_highlights": create_record("patternProgress", highlights=[COLOUR_ID] * 6),
}


@pytest.mark.parametrize("name", INVALID_RECORDS)
def test_invalid_record_is_rejected(name):
    assert parse_version(INVALID_RECORDS[name]).code == "invalidData"


def test_unknown_type_has_its_own_code():
    assert parse_version(create_record() | {"type": "sticker"}).code == "unknownType"


def test_error_names_the_field_and_values():
    error = parse_version(create_record("pattern", cells=[0, 0, 0]))

    assert error.message.startswith("pattern.data: ")
    assert error.message.endswith("cells.length is 3, expected cols * rows = 4")


@pytest.mark.parametrize(
    "record",
    [
        create_record(first=0, second=0),
        create_record("pattern", palette=[0, 0]),
        create_record("completion", actualUsage={"first": 0, "second": 0}),
    ],
)
def test_validation_stops_at_the_first_invalid_item(record):
    with pytest.raises(ValidationError) as raised:
        record_adapter.validate_python(record)

    assert raised.value.error_count() == 1


def test_invalid_records_do_not_block_the_others(device):
    first, last = create_record(), create_record()
    body = json.dumps({"records": [first, *INVALID_RECORDS.values(), last]})

    response = device.post_body("/sync/push", body)

    statuses = [result["status"] for result in response.json()["results"]]
    assert statuses == ["applied", *["rejected"] * len(INVALID_RECORDS), "applied"]
    assert device.pull_records() == [first | {"revision": 1}, last | {"revision": 2}]
