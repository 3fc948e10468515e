"""Valid records and images."""

import hashlib
import math
from uuid import uuid4

EARLIER = "2027-01-01T09:59:59.999Z"
NOW = "2027-01-01T10:00:00.000Z"
LATER = "2027-01-01T10:00:00.001Z"

COLOUR_ID = "0c0c0c0c-0000-4000-8000-000000000001"
OTHER_COLOUR_ID = "0c0c0c0c-0000-4000-8000-000000000002"
PROJECT_ID = "0a0a0a0a-0000-4000-8000-000000000001"
PATTERN_ID = "0b0b0b0b-0000-4000-8000-000000000001"

PNG_SIGNATURE = b"\x89PNG\r\n\x1a\n"


def create_image(size_bytes=64, fill=b"\x01"):
    return PNG_SIGNATURE.ljust(size_bytes, fill)


IMAGE = create_image()
IMAGE_KEY = hashlib.sha256(IMAGE).hexdigest()

DATA_BY_TYPE = {
    "colour": {
        "brand": "漫漫",
        "code": "G1",
        "name": "Glow green",
        "hex": "#7CFC9A",
        "surfaceFinish": "glow",
        "beadSizeMm": 2.6,
        "hidden": False,
    },
    "stockItem": {"colourId": COLOUR_ID, "lowThreshold": None, "favourite": True},
    "stockChange": {
        "colourId": COLOUR_ID,
        "delta": 500,
        "reason": "manual",
        "projectId": None,
        "at": NOW,
    },
    "project": {
        "title": "Fox 🦊",
        "paused": False,
        "patternId": PATTERN_ID,
        "photoKeys": [IMAGE_KEY],
        "inPlan": True,
        "createdAt": NOW,
        "manualUsage": None,
    },
    "projectNotes": {"projectId": PROJECT_ID, "notes": 'Iron "gently"\n\\ アイロン'},
    "completion": {
        "projectId": PROJECT_ID,
        "projectTitle": "Fox",
        "actualUsage": {COLOUR_ID: 120},
        "completedAt": NOW,
        "deductsStock": True,
    },
    "timerRun": {"projectId": PROJECT_ID, "startedAt": NOW, "stoppedAt": None, "addedSeconds": 0},
    "pattern": {
        "cols": 2,
        "rows": 2,
        "palette": [COLOUR_ID, OTHER_COLOUR_ID],
        "cells": [0, 1, -1, 0],
        "sourceImageKey": IMAGE_KEY,
        "sourceCorners": {
            "topLeft": {"x": 0, "y": 1e-7},
            "topRight": {"x": 1, "y": 0.1 + 0.2},
            "bottomRight": {"x": 1.25, "y": 1},
            "bottomLeft": {"x": -0.5, "y": 1},
        },
    },
    "patternProgress": {
        "patternId": PATTERN_ID,
        "currentCell": 3,
        "highlights": [COLOUR_ID],
        "splitIntoBoards": False,
        "boardSize": 29,
        "boardOffsetCols": 0,
        "boardOffsetRows": 0,
        "ironProgress": 0,
    },
    "placedRow": {"patternId": PATTERN_ID, "row": 0, "placedCols": [0, 1]},
    "swap": {
        "projectId": PROJECT_ID,
        "fromColourId": COLOUR_ID,
        "toColourId": OTHER_COLOUR_ID,
        "deltaE": 3.7,
    },
    "shoppingItem": {"colourId": COLOUR_ID, "bought": True},
    "recognitionUsage": {"localDate": "2027-01-01", "count": 1},
    "settings": {
        "language": "ko",
        "defaultBoardSize": 29,
        "defaultLowThreshold": 100,
        "brands": [{"brand": "MARD", "bagSize": 1000, "beadsPerGram": 100}],
    },
}


def create_record(record_type="stockChange", **data):
    return {
        "type": record_type,
        "id": str(uuid4()),
        "updatedAt": NOW,
        "deleted": False,
        "data": DATA_BY_TYPE[record_type] | data,
    }


def edit_record(record, updated_at, **data):
    return record | {"updatedAt": updated_at, "data": record["data"] | data}


def create_tombstone(record, updated_at):
    return record | {"updatedAt": updated_at, "deleted": True, "data": None}


def create_largest_pattern():
    """Concentric rings on 300 by 300 cells."""
    palette = [str(uuid4()) for _ in range(48)]
    cells = [int(math.hypot(row, col)) // 9 for row in range(300) for col in range(300)]
    return create_record("pattern", cols=300, rows=300, palette=palette, cells=cells)
