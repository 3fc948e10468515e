"""A local stand-in for Apple's key server and token issuer."""

import hashlib
import json
import time
from http.server import BaseHTTPRequestHandler, HTTPServer

import jwt
from cryptography.hazmat.primitives.asymmetric import rsa
from jwt.algorithms import RSAAlgorithm

from tests.support.processes import LOOPBACK

CLIENT_ID = "app.pegwise.sign-in"
NONCE = "random-nonce"
NONCE_HASH = hashlib.sha256(NONCE.encode()).hexdigest()
KEY_ID = "key-1"


def generate_private_key():
    return rsa.generate_private_key(public_exponent=65537, key_size=2048)


PRIVATE_KEY = generate_private_key()


def create_identity_token(key=PRIVATE_KEY, key_id=KEY_ID, algorithm="RS256", **overrides):
    """Sign a valid token; a claim overridden with None is left out."""
    claims = {
        "iss": "https://appleid.apple.com",
        "aud": CLIENT_ID,
        "exp": int(time.time()) + 600,
        "sub": "001234.abcdef.5678",
        "nonce": NONCE_HASH,
    } | overrides
    payload = {name: value for name, value in claims.items() if value is not None}
    signing_key = jwt.Key.load(key, algorithm) if key else None
    return jwt.encode(payload, signing_key, algorithm, headers={"kid": key_id})


def sign_in_with_apple(client, nonce=NONCE, **token_options):
    body = {"identityToken": create_identity_token(**token_options), "nonce": nonce}
    return client.post("/auth/apple", json=body)


class KeyRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self):
        self.server.request_count += 1
        public_key = RSAAlgorithm.to_jwk(PRIVATE_KEY.public_key(), as_dict=True)
        body = {"keys": [public_key | {"kid": self.server.key_id, "alg": "RS256", "use": "sig"}]}
        self.send_response_only(self.server.status)
        self.end_headers()
        self.wfile.write(json.dumps(body).encode())


class KeyServer(HTTPServer):
    def __init__(self):
        super().__init__((LOOPBACK, 0), KeyRequestHandler)
        self.url = f"http://{LOOPBACK}:{self.server_port}/auth/keys"
        self.reset_state()

    def reset_state(self):
        self.key_id = KEY_ID
        self.status = 200
        self.request_count = 0
