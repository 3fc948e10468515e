import os
from collections import Counter

import pytest

from tests.support.api import get_error, sign_in
from tests.support.concurrency import run_in_parallel
from tests.support.factories import IMAGE, IMAGE_KEY, create_image

MAX_FILE_BYTES = 20 * 1024 * 1024


def test_image_is_stored_under_its_sha256(device):
    assert device.upload_image().json() == {"key": IMAGE_KEY}

    response = device.download_image(IMAGE_KEY)

    assert response.content == IMAGE
    assert response.headers["X-Content-Type-Options"] == "nosniff"


@pytest.mark.parametrize(
    ("expected_type", "signature"),
    [
        ("image/jpeg", b"\xff\xd8\xff\xe0\x00\x10JFIF"),
        ("image/gif", b"GIF89a"),
        ("image/webp", b"RIFF\x24\x00\x00\x00WEBPVP8 "),
        ("image/heic", b"\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic"),
    ],
)
def test_type_comes_from_the_content(device, expected_type, signature):
    key = device.upload_image(signature.ljust(2000, b"\x00")).json()["key"]

    headers = device.download_image(key).headers

    assert headers["Content-Type"] == expected_type
    assert "Content-Encoding" not in headers


@pytest.mark.parametrize("content", [b"", b"<svg></svg>", b"%PDF-1.7", b"PK\x03\x04" + bytes(40)])
def test_anything_but_an_image_is_refused(device, list_media_files, content):
    assert get_error(device.upload_image(content)) == (415, "unsupportedMediaType")
    assert list_media_files() == []


def test_file_of_exactly_20_mb_is_accepted(device):
    image = create_image(MAX_FILE_BYTES)

    key = device.upload_image(image).json()["key"]

    assert device.download_image(key).content == image


def test_file_over_20_mb_is_refused(device, list_media_files):
    response = device.upload_image(create_image(MAX_FILE_BYTES + 1))

    assert get_error(response) == (413, "payloadTooLarge")
    assert list_media_files() == []


def test_upload_without_a_file_is_refused(device):
    response = device.request("POST", "/media", data={"file": "text"})

    assert get_error(response) == (422, "invalidRequest")


def test_file_name_is_not_used_as_a_path(device, list_media_files):
    device.request("POST", "/media", files={"file": ("../name.png", IMAGE)})

    assert list_media_files() == [IMAGE_KEY]


def test_parallel_uploads_of_one_image_store_one_file(device, list_media_files):
    responses = run_in_parallel(device.upload_image, 5)

    assert [response.json() for response in responses] == [{"key": IMAGE_KEY}] * 5
    assert list_media_files() == [IMAGE_KEY]


def test_failed_write_leaves_no_file(device, list_media_files, monkeypatch):
    def raise_disk_full(descriptor):
        raise OSError("No space left on device")

    monkeypatch.setattr(os, "fsync", raise_disk_full)

    assert get_error(device.upload_image()) == (500, "internalError")
    assert device.download_image(IMAGE_KEY).status_code == 404
    assert list_media_files() == []


def test_repeated_upload_restores_a_missing_file(device, settings):
    device.upload_image()
    (settings.media_directory / device.user_id / IMAGE_KEY).unlink()
    assert get_error(device.download_image(IMAGE_KEY)) == (404, "notFound")

    device.upload_image()

    assert device.download_image(IMAGE_KEY).content == IMAGE


@pytest.mark.parametrize("key", ["0" * 64, "%00", "..%2Fstaging"])
def test_unknown_key_is_not_found(device, key):
    assert get_error(device.download_image(key)) == (404, "notFound")


def test_quota_holds_under_parallel_uploads(create_client, list_media_files):
    device = sign_in(create_client(media_quota_bytes=200))
    images = [create_image(100, bytes([index])) for index in range(1, 7)]

    responses = run_in_parallel(lambda: device.upload_image(images.pop()), 6)

    outcomes = Counter((item.status_code, item.json().get("code")) for item in responses)
    assert outcomes == {(200, None): 2, (413, "quotaExceeded"): 4}
    assert len(list_media_files()) == 2


def test_repeated_upload_does_not_count_twice_towards_the_quota(create_client):
    device = sign_in(create_client(media_quota_bytes=len(IMAGE)))

    assert [device.upload_image().status_code for _ in range(2)] == [200, 200]


def test_each_account_has_its_own_quota(create_client):
    client = create_client(media_quota_bytes=100)
    sign_in(client).upload_image(create_image(100))

    assert sign_in(client, "other@example.com").upload_image().status_code == 200
