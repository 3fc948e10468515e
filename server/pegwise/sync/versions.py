"""Record versions: validation, the last-write-wins rule and the JSON form."""

from dataclasses import dataclass

import orjson
from pydantic import TypeAdapter, ValidationError

from pegwise.errors import describe_validation_errors
from pegwise.sync.schemas import PushError, PushStatus, SyncRecord

# Exceeds the JSON around the `data` of any record, including its share of the response's own.
ENVELOPE_BYTES = 256

RecordKey = tuple[str, str]

record_adapter: TypeAdapter[SyncRecord] = TypeAdapter(SyncRecord)


@dataclass(slots=True)
class RecordVersion:
    """A version whose `data` stays JSON text, so a large pattern is not parsed to be returned."""

    type: str
    id: str
    updated_at: str
    data_json: str | None
    size_bytes: int
    revision: int = 0
    media_keys: list[str] | None = None

    @property
    def key(self) -> RecordKey:
        return self.type, self.id

    @property
    def data_fragment(self) -> orjson.Fragment:
        return orjson.Fragment(self.data_json or "null")

    def to_json_object(self) -> dict[str, object]:
        return {
            "type": self.type,
            "id": self.id,
            "updatedAt": self.updated_at,
            "deleted": self.data_json is None,
            "data": self.data_fragment,
            "revision": self.revision,
        }


@dataclass(slots=True)
class PushOutcome:
    status: PushStatus
    version: RecordVersion | None = None
    error: PushError | None = None

    def to_json_object(self) -> dict[str, object]:
        return {
            "status": self.status,
            "record": self.version.to_json_object() if self.version else None,
            "error": self.error.model_dump() if self.error else None,
        }


def parse_version(item: object) -> RecordVersion | PushError:
    """Validate one item of a push."""
    if not isinstance(item, dict):
        return PushError(code="invalidData", message="a record must be an object")
    try:
        record = record_adapter.validate_python(item)
    except ValidationError as error:
        errors = error.errors(include_url=False, include_input=False)
        if errors[0]["type"] == "union_tag_invalid":
            return PushError(code="unknownType", message="type is not a known record type")
        return PushError(code="invalidData", message=describe_validation_errors(errors))
    data_bytes = orjson.dumps(item["data"])
    return RecordVersion(
        type=record.type,
        id=record.id,
        updated_at=record.updated_at,
        data_json=None if record.deleted else data_bytes.decode(),
        size_bytes=len(data_bytes) + ENVELOPE_BYTES,
        media_keys=record.get_media_keys() or None,
    )


def resolve_versions(
    items: list[RecordVersion | PushError], stored_versions: list[RecordVersion], last_revision: int
) -> tuple[list[PushOutcome], list[RecordVersion]]:
    """Apply `items` in order, as if each were a push of its own.

    Returns the outcome of each item, and the versions to write, numbered after `last_revision`.
    """
    stored_by_key = {version.key: version for version in stored_versions}
    written_by_key: dict[RecordKey, RecordVersion] = {}
    outcomes = []
    for item in items:
        if isinstance(item, PushError):
            outcomes.append(PushOutcome("rejected", error=item))
            continue
        current = written_by_key.get(item.key) or stored_by_key.get(item.key)
        if current is None or item.updated_at > current.updated_at:
            last_revision += 1
            item.revision = last_revision
            written_by_key[item.key] = item
            outcomes.append(PushOutcome("applied", item))
        elif is_resend(item, current):
            outcomes.append(PushOutcome("applied", current))
        else:
            outcomes.append(PushOutcome("superseded", current))
    return outcomes, list(written_by_key.values())


def is_resend(pushed: RecordVersion, stored: RecordVersion) -> bool:
    if pushed.updated_at != stored.updated_at:
        return False
    # Parsed values are compared because the order of keys is not content.
    return bool(
        orjson.loads(pushed.data_json or "null") == orjson.loads(stored.data_json or "null")
    )
