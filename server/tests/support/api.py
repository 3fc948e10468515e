"""Calls the API through a TestClient or an httpx client."""

from contextlib import asynccontextmanager
from dataclasses import dataclass

import httpx
import socketio

from dev.app import TEST_CODE
from tests.support.factories import IMAGE

EMAIL = "user@example.com"


def request_code(client, email=EMAIL, language="en"):
    return client.post("/auth/email/request", json={"email": email, "language": language})


def verify_code(client, email=EMAIL, code=TEST_CODE):
    return client.post("/auth/email/verify", json={"email": email, "code": code})


def refresh_session(client, session):
    return client.post("/auth/refresh", json={"refreshToken": session["refreshToken"]})


def sign_in(client, email=EMAIL):
    request_code(client, email).raise_for_status()
    return Device(client, verify_code(client, email).raise_for_status().json())


def get_error(response):
    return response.status_code, response.json()["code"]


@dataclass
class Device:
    client: httpx.Client
    session: dict

    @property
    def user_id(self):
        return self.session["user"]["id"]

    @property
    def headers(self):
        return {"Authorization": f"Bearer {self.session['accessToken']}"}

    def request(self, method, path, headers=None, **options):
        return self.client.request(method, path, headers=self.headers | (headers or {}), **options)

    def post_body(self, path, body, content_type="application/json"):
        return self.request("POST", path, {"Content-Type": content_type}, content=body)

    def push_records(self, *records):
        response = self.request("POST", "/sync/push", json={"records": records})
        return response.raise_for_status().json()["results"]

    def pull_page(self, since=0):
        return self.request("GET", "/sync/pull", params={"since": since}).raise_for_status().json()

    def pull_pages(self, since=0):
        page = {"cursor": since, "hasMore": True}
        while page["hasMore"]:
            page = self.pull_page(page["cursor"])
            yield page

    def pull_records(self, since=0):
        return [record for page in self.pull_pages(since) for record in page["records"]]

    def upload_image(self, content=IMAGE):
        return self.request("POST", "/media", files={"file": ("image.png", content, "image/png")})

    def download_image(self, key):
        return self.request("GET", f"/media/{key}")

    def get_entitlement(self):
        return self.request("GET", "/entitlement").raise_for_status().json()

    @asynccontextmanager
    async def open_socket(self, base_url, headers=None):
        auth = {"token": self.session["accessToken"]}
        async with socketio.AsyncSimpleClient(reconnection=False, handle_sigint=False) as socket:
            await socket.connect(str(base_url), headers or {}, auth, transports=["websocket"])
            yield socket
