"""A software authenticator that signs with P-256, written from the WebAuthn specification."""

import base64
import hashlib
import json
import secrets
import struct

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


def encode_base64url(content):
    return base64.urlsafe_b64encode(content).rstrip(b"=").decode()


class Authenticator:
    """Holds one credential. A test changes the attributes to make it misbehave."""

    def __init__(self):
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(32)
        self.origin = "https://purser.example"
        self.flags = USER_PRESENT | USER_VERIFIED
        self.sign_count = 0
        self.user_handle = None

    def build_client_data(self, ceremony, options):
        return json.dumps(
            {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        ).encode()

    def build_authenticator_data(self, relying_party_id, flags):
        return hashlib.sha256(relying_party_id.encode()).digest() + struct.pack(">BI", flags, self.sign_count)

    def build_credential(self, **response):
        credential_id = encode_base64url(self.credential_id)
        encoded_response = {name: encode_base64url(value) for name, value in response.items()}
        return {
            "id": credential_id,
            "rawId": credential_id,
            "type": "public-key",
            "response": encoded_response,
        }

    def create_credential(self, options):
        self.user_handle = base64.urlsafe_b64decode(options["user"]["id"] + "==")
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        authenticator_data = (
            self.build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA)
            + struct.pack(">16sH", b"", len(self.credential_id))
            + self.credential_id
            + cbor2.dumps(cose_key)
        )
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps({"fmt": "none", "attStmt": {}, "authData": authenticator_data}),
        )

    def sign_challenge(self, options):
        client_data = self.build_client_data("webauthn.get", options)
        authenticator_data = self.build_authenticator_data(options["rpId"], self.flags)
        message = authenticator_data + hashlib.sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=authenticator_data,
            signature=self.private_key.sign(message, ec.ECDSA(hashes.SHA256())),
            userHandle=self.user_handle,
        )
